import appConfig from '../../app.json';
import {createBilling} from '../../test/standIns/billing';
import {controls} from '../controls';
import {capture} from './canvas';
import DatePicker from './DatePicker';
import PdfViewer from './PdfViewer';
import {pickFile, pickLogo} from './pickers';

const print = async (disk, {html, path}) => {
  const response = await fetch('/print', {
    method: 'POST',
    headers: {'Content-Type': 'text/html'},
    body: html,
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  disk.set(path, new Uint8Array(await response.arrayBuffer()));
};

/** A share that goes through downloads the file, or the message as a text file. */
const share = async (
  disk,
  {path, mimeType = 'text/plain', subject, message},
) => {
  const outcome = controls.shareOutcome;
  if (outcome === 'fail') {
    throw new Error('The share sheet did not open');
  }
  if (outcome !== 'cancelled') {
    const blob = new Blob([path ? disk.get(path) : message], {type: mimeType});
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = path ? path.split('/').pop() : `${subject}.txt`;
    link.click();
  }
  return outcome;
};

// A browser that is offline cannot reach the store either.
const store = {
  get behaviour() {
    return navigator.onLine ? controls.behaviour : 'fail';
  },
  get owned() {
    return controls.owned;
  },
  set owned(value) {
    controls.owned = value;
  },
};

export const createDevice = ({disk, sql, files}) => ({
  version: appConfig.expo.version,
  clock: {now: () => new Date()},
  sql,
  files,
  printer: {needsCssMargins: true, print: job => print(disk, job)},
  billing: createBilling(store),
  share: item => share(disk, item),
  pickLogo,
  pickFile: () => pickFile(disk),
  readLocale: () => ({
    languageTags: controls.language ? [controls.language] : navigator.languages,
    country: controls.country || null,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
  capture,
  hideSplash: () => {},
  openLink: async url => window.open(url),
  openSettings: async () => {
    controls.denyPhotos = false;
  },
  DatePicker,
  PdfViewer,
});
