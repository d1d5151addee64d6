// The tests' disk and SQLite, kept in IndexedDB so that data survives a reload.
import {clear, delMany, entries, setMany} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {createDisk, createFiles} from '../../test/standIns/files';
import {interceptStorage} from '../../test/standIns/intercept';
import {createSql} from '../../test/standIns/sql';
import {controls} from '../controls';

const SLICE_MS = 20;
// A database of this size takes too long to save at every commit.
const LARGE_BYTES = 4e6;
const IDLE_MS = 1500;

const nextTask = () =>
  new Promise(resolve => {
    const channel = new MessageChannel();
    channel.port1.onmessage = resolve;
    channel.port2.postMessage(null);
  });

/** A phone's calls leave the thread free. These let the screen draw now and then. */
const createBreather = () => {
  let busySince = null;
  return async () => {
    if (busySince === null) {
      busySince = performance.now();
      nextTask().then(() => (busySince = null));
    } else if (performance.now() - busySince > SLICE_MS) {
      await nextTask();
    }
  };
};

export const openStorage = async ({startsEmpty}) => {
  // The benchmark measures the app, not this file's saving.
  const isVolatile = new URLSearchParams(location.search).has('volatile');
  if (startsEmpty) {
    await clear();
  }
  const [engine, stored] = await Promise.all([
    initSqlJs({locateFile: () => wasmUrl}),
    entries(),
  ]);
  const changed = new Set();
  const disk = createDisk(stored, path => {
    if (path.startsWith('documents/') && !isVolatile) {
      changed.add(path);
    }
  });
  const isLarge = files =>
    files.some(([, bytes]) => bytes.length > LARGE_BYTES);
  const breathe = createBreather();
  let savesWhenIdle = isLarge(stored);
  let holds = 0;
  let timer;

  const save = async () => {
    if (holds > 0 || changed.size === 0) {
      return;
    }
    const paths = [...changed];
    changed.clear();
    const files = paths.filter(disk.has).map(path => [path, disk.get(path)]);
    savesWhenIdle ||= isLarge(files);
    await Promise.all([
      setMany(files),
      delMany(paths.filter(path => !disk.has(path))),
    ]);
  };

  const around = async (_, [text], proceed) => {
    await breathe();
    // Every write of the user's, and no housekeeping, starts with this statement.
    if (text.includes('SET changedSince = ?') && controls.failNextWrite) {
      controls.failNextWrite = false;
      throw new Error('database or disk is full');
    }
    holds += text.startsWith('BEGIN') ? 1 : 0;
    holds -= text === 'ROLLBACK' ? 1 : 0;
    const result = await proceed();
    holds -= text === 'COMMIT' ? 1 : 0;
    if (savesWhenIdle) {
      clearTimeout(timer);
      timer = setTimeout(save, IDLE_MS);
    } else {
      await save();
    }
    return result;
  };

  return {
    disk,
    ...interceptStorage(
      {sql: createSql(engine, disk), files: createFiles(disk)},
      around,
    ),
    /** Runs a long job, and saves once at its end. */
    inOneGo: async job => {
      holds += 1;
      await job();
      holds -= 1;
      await save();
    },
  };
};
