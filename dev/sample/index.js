import {subDays} from 'date-fns/subDays';
import {momentOf} from '~domain/dates';
import {ignore} from '~domain/errors';
import {openData} from '~services/launch';
import {savePreset} from '~services/presets';
import {verifyPro} from '~services/pro';
import {saveSettings} from '~services/settings';
import {createApp} from '../../src/createApp';
import {BUSINESS, ITEMS} from './catalogue';
import {makeHistory} from './history';
import {drawPictures} from './pictures';
import {tellStory} from './story';

/** Fills an empty device with a short story or, given a `count`, a long history. */
export const loadSample = async (device, {count, seed = 1, drawPng}) => {
  let now = device.clock.now();
  const app = createApp({...device, clock: {now: () => now}});
  const {logo, signatures} = drawPictures(drawPng);
  await openData(app);
  verifyPro(app).catch(ignore);
  const settings = await saveSettings(app, {...BUSINESS, newLogo: logo});
  for (const item of Object.values(ITEMS)) {
    await savePreset(app, {...item, currencyCode: settings.currencyCode});
  }
  if (count > 0) {
    await makeHistory(app, {settings, signatures, count, seed});
  } else {
    await tellStory(app, {settings, signatures, setNow: date => (now = date)});
  }
  await app.database.housekeep(async ({backupState}) => {
    await backupState.noteBackup(momentOf(subDays(now, 6)));
    await backupState.noteChange(momentOf(subDays(now, 4)));
  });
  await app.database.close();
};
