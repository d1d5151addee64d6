import {createDatabase} from '~database';
import {createQueue} from '~domain/queue';
import {detectRegion} from '~domain/region';
import {createTranslator} from '~translations';

/** What every service takes first. `fileQueue` keeps a sweep from a file being added. */
export const createApp = device => ({
  device,
  database: createDatabase(device),
  translator: createTranslator(detectRegion(device.readLocale()).language),
  fileQueue: createQueue(),
});
