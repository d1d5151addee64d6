const {chromiumOptions} = require('./dev/server/chromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 4319);
const VITE = '--config dev/vite.config.mjs --configLoader native';

module.exports = {
  testDir: `${__dirname}/test/browser`,
  outputDir: `${__dirname}/build/test-results`,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: chromiumOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
  },
  webServer: {
    command: `npx vite build ${VITE} && npx vite preview ${VITE} --port ${PORT} --strictPort`,
    cwd: __dirname,
    port: PORT,
  },
};
