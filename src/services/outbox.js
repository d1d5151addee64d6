// Files on their way out of the app, each in a cache folder of its own. The
// receiving app may read one long after the share sheet closes.
import {failAs, ignore, withCode} from '~domain/errors';
import {newId} from '~domain/ids';

const OUTBOX = 'cache/outbox';
const KEEP_MS = 24 * 60 * 60 * 1000;

/** Has `make` write a fresh path. Nothing is left behind if it fails. */
export const makeOutboxFile = async ({device}, {name, errorCode}, make) => {
  const folder = `${OUTBOX}/${device.clock.now().getTime()}-${newId()}`;
  const path = `${folder}/${name}`;
  try {
    await make(path);
    return path;
  } catch (error) {
    await device.files.remove(folder).catch(ignore);
    throw withCode(error, errorCode);
  }
};

/** Resolves to 'shared', 'cancelled' or, where the system cannot tell, 'unknown'. */
export const share = async ({device}, item) => {
  const outcome = await device.share(item).catch(failAs('shareFailed'));
  if (outcome === 'cancelled' && item.path) {
    await device.files.remove(item.path).catch(ignore);
  }
  return outcome;
};

export const sweepOutbox = async ({device: {clock, files}}) => {
  for (const folder of await files.list(OUTBOX)) {
    if (Math.abs(clock.now().getTime() - parseInt(folder, 10)) > KEEP_MS) {
      await files.remove(`${OUTBOX}/${folder}`);
    }
  }
};
