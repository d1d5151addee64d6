import {newId} from '~domain/ids';
import {contentSchema, fieldsOf} from '~domain/schemas';
import {saveClient} from '~services/clients';
import {createRandom} from '../../dev/sample/random';
import {openBusiness} from '../support/business';
import {createModel, totalOf} from '../support/model';
import {ACTIONS} from '../support/modelActions';

// docs/data-and-backup.md states these counts.
const SEEDS = [1, 2, 3, 4, 5];
const ACTIONS_PER_SEED = 2000;
const LEAST_SUCCESSES = 200;
const MOST_DOCUMENTS = 10;
const REFUSALS = [
  'locked',
  'wrongStatus',
  'overpaid',
  'notFound',
  'paidByDeposit',
];
const DRAW = [
  ...Object.keys(ACTIONS),
  'create',
  'delete',
  'send',
  'decline',
  'convert',
  'markUnpaid',
];

const outline = ({id, number, status, clientId, currencyCode}, ...totals) =>
  [id, number, status, clientId, currencyCode, ...totals].join();

const compare = async ({business, model, numbers, currencyCode}) => {
  const {paid, pending, quoteCount} = await business.dashboard();
  expect({paid, pending, quoteCount}).toEqual(model.dashboard(currencyCode));

  const stored = await business.read(({documents}) =>
    documents.withSerials(1, numbers.length),
  );
  expect(
    stored.map(one => outline(one, one.totalMinor, totalOf(one))).join('\n'),
  ).toBe(
    model
      .all()
      .map(one => outline(one, totalOf(one), totalOf(one)))
      .join('\n'),
  );

  const images = business.images();
  const altered = stored.filter(document => {
    const {status, frozenClient, letterhead, signature} = document;
    if (status === 'draft') {
      return false;
    }
    const content = {...fieldsOf(contentSchema, document), clientId: null};
    const frozen = JSON.stringify([content, frozenClient, letterhead]);
    const needed = [letterhead.logoName, signature?.imageName].filter(Boolean);
    const first = (model.documents.get(document.id).frozen ??= frozen);
    return frozen !== first || needed.some(name => !images.includes(name));
  });
  expect(altered).toEqual([]);
  expect(numbers.indexOf(numbers.at(-1))).toBe(numbers.length - 1);
};

/** Mostly picks a document that allows the action. Null if there is nothing to try. */
const chooseStep = ({random, model}) => {
  const name =
    model.documents.size > MOST_DOCUMENTS ? 'delete' : random.pick(DRAW);
  const {when, doesNothingWhen} = ACTIONS[name];
  if (!when) {
    return {name, isAllowed: true};
  }
  const isAllowed = random.chance(0.9);
  const document = random.pick(
    model
      .all()
      .filter(one =>
        isAllowed
          ? when(one, model)
          : !when(one, model) && !doesNothingWhen?.(one),
      ),
  );
  return document ? {name, document, isAllowed} : null;
};

const successes = Object.fromEntries(
  Object.keys(ACTIONS).map(name => [name, 0]),
);

test.each(SEEDS)(
  'the app agrees with the model after every action (seed %d)',
  async seed => {
    const business = await openBusiness({isPro: true});
    const clients = [newId(), newId(), newId()];
    await Promise.all(
      clients.map(id => saveClient(business.app, {id, name: id})),
    );
    const random = createRandom(seed);
    const world = {
      business,
      clients,
      random,
      model: createModel(),
      numbers: [],
      currencyCode: 'USD',
    };

    for (let done = 0; done < ACTIONS_PER_SEED; ) {
      const step = chooseStep(world);
      if (step) {
        const outcome = ACTIONS[step.name].run(world, step.document);
        if (step.isAllowed) {
          await outcome;
          successes[step.name] += 1;
        } else {
          expect(REFUSALS).toContain(await outcome.catch(error => error.code));
        }
        await compare(world);
        done += 1;
      }
    }
  },
);

test('each kind of action succeeded hundreds of times', () => {
  expect(
    Object.entries(successes).filter(([, count]) => count < LEAST_SUCCESSES),
  ).toEqual([]);
});
