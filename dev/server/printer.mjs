import {text} from 'node:stream/consumers';
import {chromium} from 'playwright-core';
import {chromiumOptions} from './chromium.js';

/** A Vite plugin: POST HTML to /print, and the local Chromium returns its PDF. */
export const printer = () => {
  let browser;
  let page;
  let last = Promise.resolve();

  const print = async html => {
    if (!browser?.isConnected()) {
      browser = await chromium.launch(chromiumOptions());
      page = await browser.newPage({javaScriptEnabled: false, offline: true});
    }
    await page.setContent(html);
    return page.pdf({preferCSSPageSize: true, printBackground: true});
  };

  const serve = server => {
    server.httpServer.on('close', () => browser?.close());
    server.middlewares.use('/print', async (request, response, next) => {
      // Another site cannot send this content type without asking first.
      if (request.headers['content-type'] !== 'text/html') {
        return next();
      }
      const html = await text(request);
      const job = last.then(() => print(html));
      last = job.catch(error => server.config.logger.error(error.message));
      try {
        const pdf = await job;
        response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
      } catch (error) {
        response
          .writeHead(500, {'Content-Type': 'text/plain'})
          .end(error.message);
      }
    });
  };

  return {
    name: 'printer',
    configureServer: serve,
    configurePreviewServer: serve,
  };
};
