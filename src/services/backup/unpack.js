// Checks a backup by loading all of it into an empty database.
import {toBase64} from '~domain/base64';
import {strFromU8} from 'fflate';
import * as format from '~domain/backupFormat';
import {AppError, ensure, withCode} from '~domain/errors';
import {imageType} from '~domain/images';
import {accept} from '~domain/schemas';
import {calculateTotals} from '~domain/totals';
import {imagePath} from '../images';
import {openZip} from './zipReader';

const parseJson = (bytes, code) => {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw withCode(error, code);
  }
};

/**
 * Entries by their name beside the manifest, which lies in a folder if someone
 * has unpacked the backup and zipped it again. Names are only ever looked up.
 */
const entriesBesideManifest = ({names, entry}) => {
  const {MANIFEST_FILE} = format;
  const manifest = entry(MANIFEST_FILE)
    ? MANIFEST_FILE
    : names.find(name => name.endsWith(`/${MANIFEST_FILE}`));
  ensure(manifest, 'notABackup');
  const folder = manifest.slice(0, -MANIFEST_FILE.length);
  return name => entry(folder + name);
};

/** Reads no more than the directory and the manifest, so it refuses quickly. */
export const openBackup = async (files, path) => {
  const entry = entriesBesideManifest(await openZip(files, path));
  const written = parseJson(
    await entry(format.MANIFEST_FILE).read(),
    'notABackup',
  );
  const identity = accept(format.identitySchema, written, 'notABackup');
  ensure(identity.format <= format.BACKUP_FORMAT, 'backupTooNew');
  return {
    entry,
    manifest: accept(format.manifestSchema, written, 'backupInvalid'),
  };
};

/** Inserts register entries, each with its whole document. */
export const addRegister = async (repositories, entries, clientNames) => {
  const documents = entries
    .filter(entry => entry.document)
    .map(({serial, number, seq, document}) => {
      const totals = calculateTotals(document);
      ensure(totals.totalMinor === document.totalMinor, 'backupInvalid', {
        field: number,
      });
      const client = {name: clientNames.get(document.clientId)};
      return {...document, ...totals, serial, number, seq, client};
    });
  await repositories.numbers.add(entries);
  await repositories.lines.addFor(documents);
  await repositories.documents.add(documents);
  await repositories.signatures.add(
    documents
      .filter(document => document.signature)
      .map(({id, signature}) => ({...signature, documentId: id})),
  );
  await repositories.payments.add(documents.flatMap(({payments}) => payments));
};

const ADD = {
  clients: ({clients}, records, clientNames) => {
    records.forEach(({id, name}) => clientNames.set(id, name));
    return clients.add(records);
  },
  presets: ({presets}, records) => presets.save(records),
  letterheads: ({letterheads}, records) => letterheads.add(records),
  numbers: addRegister,
};

/** A rule of the database that refuses a record is the backup's fault. */
const blameConstraints = field => error => {
  throw /constraint/i.test(error.cause?.message)
    ? new AppError('backupInvalid', {field}, error)
    : error;
};

export const unpackInto = async (database, files, backup, onProgress) => {
  const {entry, manifest} = backup;
  const clientNames = new Map();
  const images = new Set();

  const copyImages = async records => {
    for (const name of format.imagesIn(records)) {
      const found = !images.has(name) && entry(format.imageFile(name));
      if (found) {
        const base64 = toBase64(await found.read());
        ensure(imageType(base64), 'backupInvalid', {field: name});
        await files.write(imagePath(database, name), base64);
        images.add(name);
      }
    }
  };

  const total = format.LISTS.reduce(
    (sum, list) => sum + manifest.files[list],
    0,
  );
  let done = 0;
  await copyImages([{details: manifest.settings}]);
  for (const list of format.LISTS) {
    for (let page = 1; page <= manifest.files[list]; page += 1) {
      const file = format.pageFile(list, page);
      ensure(entry(file), 'backupCut');
      const records = accept(
        format.LIST_SCHEMAS[list],
        parseJson(await entry(file).read(), 'backupDamaged'),
        'backupInvalid',
      );
      await copyImages(records);
      await database
        .housekeep(repositories =>
          ADD[list](repositories, records, clientNames),
        )
        .catch(blameConstraints(file));
      done += 1;
      onProgress?.(done / total);
    }
  }
  ensure(images.size >= manifest.imageCount, 'backupCut');
  await database.housekeep(async ({settings, series, backupState}) => {
    await settings.save(manifest.settings);
    await series.save(manifest.series);
    await series.saveStarts(manifest.seriesStarts);
    await backupState.noteBackup(manifest.createdAt);
  });
};
