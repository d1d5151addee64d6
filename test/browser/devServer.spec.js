// The other browser tests use the production build. This one uses `npm run dev`,
// where React also warns, and the desk around the phone.
import {sharePdf} from './support/pdf';
import {expect, test} from './support/phone';

test.use({
  baseURL: async ({browserName: _}, run) => {
    const {createServer} = await import('vite');
    const server = await createServer({
      configFile: 'dev/vite.config.mjs',
      configLoader: 'native',
      logLevel: 'error',
    });
    await server.listen();
    await run(server.resolvedUrls.local[0]);
    await server.close();
  },
});

test('the dev server runs the core job with a clean console', async ({
  phone,
  page,
}) => {
  await page.goto('/');
  await phone.text('Set up your business').waitFor({timeout: 60_000});
  await phone.setUp();
  await phone.writeQuote();
  await phone.tap('Save and sign');
  await phone.sign();
  expect((await sharePdf(phone)).text).toContain('Status Signed');

  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');
  const frame = page.frameLocator('iframe');
  await expect(frame.getByText('1 of 20 quotes')).toBeVisible({
    timeout: 30_000,
  });
  await page.getByLabel('Device language').selectOption('de-DE');
  await expect(frame.getByText('1 von 20 Angeboten')).toBeVisible();
});
