import {test as base, expect} from '@playwright/test';
import {drive} from './drive';

/** Every test also fails on a console error or on a request to another address. */
export const test = base.extend({
  language: ['en', {option: true}],
  doubleText: [false, {option: true}],
  phone: async ({page, baseURL, language, doubleText}, run) => {
    if (doubleText) {
      await page.addInitScript(() =>
        localStorage.setItem('preview.doubleText', 'true'),
      );
    }
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        complaints.push(message.text());
      }
    });
    page.on('request', request => {
      if (
        !/^(data|blob):/.test(request.url()) &&
        !request.url().startsWith(baseURL)
      ) {
        complaints.push(request.url());
      }
    });
    await run(drive(page, language));
    expect(complaints).toEqual([]);
  },
});

export {expect};
