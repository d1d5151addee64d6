// Counts that keep the app fast at any size, and that do not depend on timing.
import {deleteDocument, viewDocument} from '~services/documents';
import {saveDraft} from '~services/drafts';
import {markPaid} from '~services/payments';
import {line, openBusiness} from '../support/business';

let business;
beforeEach(async () => {
  business = await openBusiness();
});

const callsOf = async job => {
  const {around} = business.state;
  const calls = [];
  business.state.around = (name, args, proceed) => {
    calls.push({name, args});
    return proceed();
  };
  await job();
  business.state.around = around;
  return calls;
};

test.each([10, 200])(
  'a save of %d lines takes at most 15 calls, new or edited',
  async count => {
    const lines = Array.from({length: count}, (_, at) =>
      line({description: `Item ${at}`}),
    );
    const draft = await business.blank({lines});
    const save = changes =>
      callsOf(() => saveDraft(business.app, {...draft, ...changes}));
    expect((await save()).length).toBeLessThanOrEqual(15);
    expect(
      (await save({clientName: 'Someone new'})).length,
    ).toBeLessThanOrEqual(15);
  },
);

const plansOf = async job => {
  const steps = [];
  for (const {name, args} of await callsOf(job)) {
    if (name === 'sql.all' || name === 'sql.run') {
      const plan = await business
        .raw()
        .all(`EXPLAIN QUERY PLAN ${args[0]}`, args[1]);
      steps.push(...plan.map(step => step.detail));
    }
  }
  return steps;
};
const after = {issueDate: '2027-01-01', serial: 9, year: 2027, seq: 9};

test('no job on a document, and no part of the Dashboard, scans a growing table', async () => {
  const plans = await plansOf(async () => {
    const draft = await business.draft();
    const quote = await business.signed({id: draft.id});
    await business.pay(quote.id, 100);
    const {id} = await business.convert(quote.id);
    await markPaid(business.app, id);
    await viewDocument(business.app, id);
    await business.dashboard();
    await business.read(({lines}) =>
      lines.suggest({typed: 'ca', currencyCode: 'USD', limit: 4}),
    );
    await business.read(({numbers}) =>
      numbers.pageOfType({type: 'quote', after, limit: 30}),
    );
    await deleteDocument(business.app, quote.id);
  });
  const small =
    /json_each|settings|entitlement|backupState|tallies|letterheads|CONSTANT|subquery|SCAN i\b/;
  expect(plans.length).toBeGreaterThan(20);
  // Nearly all rows share one currency, so a search by that alone is a scan too.
  expect(plans.filter(step => step.endsWith('(currencyCode=?)'))).toEqual([
    'SEARCH usedItems USING COVERING INDEX usedItemsByUses (currencyCode=?)',
  ]);
  expect(
    plans.filter(step => step.startsWith('SCAN') && !small.test(step)),
  ).toEqual([]);
});

test.each([
  [{}, 'SCAN documents USING COVERING INDEX documentsByDate'],
  [{after}, 'SEARCH documents USING COVERING INDEX documentsByDate'],
  [
    {search: 'qt-7', after},
    'SEARCH documents USING COVERING INDEX documentsByDate',
  ],
  [
    {status: 'overdue', after},
    'SEARCH documents USING COVERING INDEX documentsByStatus',
  ],
  [
    {clientId: 'x', after},
    'SEARCH documents USING COVERING INDEX documentsByClient',
  ],
])('the list %j comes in order from an index', async (filter, start) => {
  const plan = (await plansOf(() => business.list(filter))).join('\n');
  expect(plan).toContain(start);
  // Only the page itself is fetched from the table, and sorted.
  expect(plan).toMatch(/^SEARCH documents USING INTEGER PRIMARY KEY/m);
  expect(plan).not.toMatch(/TEMP B-TREE[^]*\n/);
});
