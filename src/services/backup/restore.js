import {momentOf} from '~domain/dates';
import {ensure, failAs, ignore, withCode} from '~domain/errors';
import {readSession} from '../launch';
import {makeOutboxFile} from '../outbox';
import {forEachPage} from '../pages';
import {
  markVaultInUse,
  readVaults,
  reserveVault,
  sweepVaults,
  vaultFolder,
} from '../vaults';
import {openBackup, unpackInto} from './unpack';
import {ensureWithinLimits} from './zipReader';

const NUMBERS_AT_A_TIME = 500;

/** Runs `job` on a second database, and closes it unless the app moved onto it. */
const withSpare = async (app, vault, job) => {
  const spare = app.database.createSpare();
  try {
    await spare.open(vaultFolder(vault)).catch(error => {
      throw error.cause ?? error;
    });
    return await job(spare);
  } catch (error) {
    throw withCode(error, 'saveFailed');
  } finally {
    await spare.close();
  }
};

/** What a database holds, or null if no business is set up in it. */
const summarise = database =>
  database.read(async ({settings, sums, clients}) => {
    const business = await settings.get();
    const {quoteCount, invoiceCount} = await sums.counts();
    const clientCount = await clients.count();
    return (
      business && {name: business.name, quoteCount, invoiceCount, clientCount}
    );
  });

const stage = (app, path, onProgress) =>
  app.fileQueue(async () => {
    const {database, device} = app;
    const backup = await openBackup(device.files, path).catch(
      failAs('fileUnreadable'),
    );
    const vault = await reserveVault(app);
    return withSpare(app, vault, async spare => {
      await unpackInto(spare, device.files, backup, onProgress);
      return {
        vault,
        createdAt: backup.manifest.createdAt,
        incoming: await summarise(spare),
        current: database.folder() && (await summarise(database)),
      };
    });
  });

export const cancelRestore = app => sweepVaults(app).catch(ignore);

/**
 * Lets the user pick a backup, and unpacks it beside the data in use, which it
 * does not touch. Returns what `applyRestore` would do, or null if none is picked.
 */
export const prepareRestore = async (app, {onProgress} = {}) => {
  const picked = await app.device.pickFile();
  if (!picked) {
    return null;
  }
  ensureWithinLimits({entries: 0, bytes: picked.size, largest: 0});
  onProgress?.(0);
  const file = {name: 'backup.zip', errorCode: 'fileUnreadable'};
  const path = await makeOutboxFile(app, file, picked.copyTo);
  try {
    return await stage(app, path, onProgress);
  } catch (error) {
    await cancelRestore(app);
    throw withCode(error, 'saveFailed');
  } finally {
    await app.device.files.remove(path).catch(ignore);
  }
};

/** Pro and the numbers that this phone has issued outlast any restore. */
const carryOver = async (from, spare, now) => {
  await forEachPage(from.numbers.page, {limit: NUMBERS_AT_A_TIME}, entries =>
    spare.housekeep(({numbers}) =>
      numbers.addMissing(
        entries.map(entry =>
          entry.removal
            ? entry
            : {...entry, removedAt: now, removal: 'replaced'},
        ),
      ),
    ),
  );
  const owned = await from.entitlement.get();
  await spare.housekeep(({entitlement}) => entitlement.save(owned));
};

/** Moves the app onto a vault, and returns the session that it now has. */
export const applyRestore = async (app, vault) => {
  const {database, device} = app;
  const session = await app.fileQueue(() =>
    withSpare(app, vault, async spare => {
      // A database that will not open is kept too: it may yet be repaired.
      let keepCurrent = true;
      if (database.folder()) {
        await database.read(async repositories => {
          await carryOver(repositories, spare, momentOf(device.clock.now()));
          keepCurrent = (await repositories.settings.get()) !== null;
        });
      }
      const restored = await readSession(spare);
      ensure(restored.settings, 'notFound');
      await markVaultInUse(app, vault, {keepCurrent});
      await database.switchTo(spare);
      return restored;
    }),
  );
  await sweepVaults(app).catch(ignore);
  return session;
};

/** Swaps back. What is swapped out is kept in turn, so this can be redone. */
export const undoRestore = async app => {
  const {previous} = await readVaults(app).catch(failAs('saveFailed'));
  ensure(previous, 'notFound');
  return applyRestore(app, previous);
};

/** 'undo' after a restore, 'redo' after undoing one, otherwise null. */
export const restoreReversal = async app => {
  const {current, previous} = await readVaults(app);
  if (!previous) {
    return null;
  }
  return previous < current ? 'undo' : 'redo';
};
