import {AppError, ignore} from '~domain/errors';
import {sweepImages} from './images';
import {sweepOutbox} from './outbox';
import {readVaults, sweepVaults, vaultFolder} from './vaults';

/** What the app keeps in memory. `settings` is null before setup. */
export const readSession = database =>
  database.read(async ({settings, entitlement}) => ({
    settings: await settings.get(),
    isPro: (await entitlement.get()).isPro,
  }));

export const openData = async app => {
  try {
    const {current} = await readVaults(app);
    await app.database.open(vaultFolder(current));
    return await readSession(app.database);
  } catch (error) {
    await app.database.close();
    throw error.code === 'databaseTooNew'
      ? error
      : new AppError('databaseUnreadable', undefined, error);
  }
};

/** Deletes files that nothing needs. Without an open database it knows of none. */
export const sweepFiles = async app => {
  if (app.database.folder()) {
    await sweepImages(app);
    await sweepVaults(app).catch(ignore);
    await sweepOutbox(app).catch(ignore);
  }
};
