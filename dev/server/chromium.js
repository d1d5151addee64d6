const {existsSync} = require('node:fs');
const {delimiter, join} = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/snap/bin/chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

/** Playwright's launch options for the Chromium that this computer has. */
exports.chromiumOptions = () => {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
};
