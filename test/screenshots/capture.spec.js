// Not a test: saves a picture of every stop of every tour to build/screenshots/.
import {test} from '../browser/support/phone';
import {LOOKS, TOURS} from '../browser/support/tours';

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use({...options, deviceScaleFactor: 2});

    Object.entries(TOURS).forEach(([tourName, tour], tourIndex) => {
      test(tourName, async ({phone, page}) => {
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
