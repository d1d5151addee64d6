import {createBilling} from './billing';
import {createDisk, createFiles} from './files';
import {interceptStorage} from './intercept';
import {createSql} from './sql';

/**
 * A device for Node. Its `state` is what a test sets (the time, the store's
 * behaviour, a failure in `around`) and what it reads back (prints, shares).
 */
export const createDevice = (
  engine,
  {disk = createDisk(), ...settings} = {},
) => {
  const state = {
    disk,
    now: new Date('2027-01-08T14:41:00'),
    locale: {languageTags: ['en-US'], country: 'US'},
    store: {behaviour: 'succeed', owned: false},
    shareOutcome: 'shared',
    around: (_name, _args, proceed) => proceed(),
    pickedFile: null,
    printed: [],
    shared: [],
    ...settings,
  };
  return {
    state,
    version: '1.0.0',
    clock: {now: () => state.now},
    readLocale: () => state.locale,
    billing: createBilling(state.store),
    ...interceptStorage(
      {sql: createSql(engine, disk), files: createFiles(disk)},
      (...call) => state.around(...call),
    ),
    printer: {
      needsCssMargins: true,
      print: async job => {
        state.printed.push(job);
        disk.set(job.path, Buffer.from('%PDF'));
      },
    },
    share: async item => {
      state.shared.push(item);
      return state.shareOutcome;
    },
    pickFile: async () =>
      state.pickedFile && {
        size: state.pickedFile.length,
        copyTo: async path => disk.set(path, state.pickedFile),
      },
    hideSplash: () => {},
  };
};
