// Every screen, sheet and dialog: axe in both themes, and the layout where room is tight.
import {layoutFaults} from './support/layoutFaults';
import {expect, test} from './support/phone';
import {LOOKS, TOURS} from './support/tours';

const axeFaults = async () => {
  const front = document.querySelector('[role=dialog]') ?? '#root';
  const {violations} = await window.axe.run(front, {
    resultTypes: ['violations'],
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 120)}`),
    );
};

const RUNS = {
  'light, German, 320 wide': LOOKS['german-320'],
  'dark, double text': {...LOOKS.dark, ...LOOKS['double-text']},
};

for (const [run, options] of Object.entries(RUNS)) {
  test.describe(run, () => {
    test.use(options);

    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({phone, page}) => {
        await page.addInitScript({
          path: require.resolve('axe-core/axe.min.js'),
        });
        const faults = [];
        await tour(phone, async stop => {
          const found = [
            ...(await page.evaluate(axeFaults)),
            ...(await page.evaluate(layoutFaults)),
          ];
          faults.push(...found.map(fault => `${stop}: ${fault}`));
        });
        expect(faults).toEqual([]);
      });
    }
  });
}
