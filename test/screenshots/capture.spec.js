// Not a test: saves a picture of every stop of every tour to build/screenshots/.
import {enlargeText} from '../browser/support/largeText';
import {test} from '../browser/support/phone';
import {TOURS} from '../browser/support/tours';

const german = {locale: 'de-DE', language: 'de', timezoneId: 'Europe/Berlin'};
const LOOKS = {
  light: {},
  dark: {colorScheme: 'dark'},
  'german-320': {...german, viewport: {width: 320, height: 640}},
  tablet: {viewport: {width: 820, height: 1180}},
  'double-text': {},
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use({...options, deviceScaleFactor: 2});

    Object.entries(TOURS).forEach(([tourName, tour], tourIndex) => {
      test(tourName, async ({phone, page}) => {
        if (look === 'double-text') {
          await page.addInitScript(enlargeText, 2);
        }
        let stop = (tourIndex + 1) * 100;
        await tour(phone, async name => {
          await page.waitForTimeout(250);
          await page.screenshot({
            path: `build/screenshots/${look}/${stop++}-${name}.png`,
          });
        });
      });
    });
  });
}
