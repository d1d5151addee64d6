import fc from 'fast-check';
import {deleteDocument} from '~services/documents';
import {saveDraft} from '~services/drafts';
import {SEEDED} from '../support/arbitraries';
import {openBusiness, refusal} from '../support/business';

let business;
const next = async changes => (await business.draft(changes)).number;
const on = issueDate => ({issueDate, dueOrValidDate: issueDate});
const register = () => business.read(({numbers}) => numbers.page({limit: 999}));

beforeEach(async () => {
  business = await openBusiness({isPro: true});
});

test('quotes and invoices count apart', async () => {
  const numbers = [await next(), await next({type: 'invoice'}), await next()];
  expect(numbers).toEqual(['QT-0001', 'INV-0001', 'QT-0002']);
});

test('a deleted number stays in the register with its date, and is not used again', async () => {
  await deleteDocument(business.app, (await business.draft()).id);
  expect(await next()).toBe('QT-0002');
  expect((await register())[0]).toMatchObject({
    number: 'QT-0001',
    removal: 'deleted',
    removedAt: expect.stringMatching(/^2027-01-08/),
  });
});

test('two saves at once get two numbers', async () => {
  expect(await Promise.all([next(), next()])).toEqual(['QT-0001', 'QT-0002']);
});

test('the same draft saved twice at once is one document', async () => {
  const draft = await business.blank();
  await Promise.all([1, 2].map(() => saveDraft(business.app, draft)));
  expect(await register()).toHaveLength(1);
});

test('numbers grow past 9999 and sort as numbers', async () => {
  await business.renumber({quoteNextSeq: 9999});
  await next();
  await next();
  expect((await business.list()).map(row => row.number)).toEqual([
    'QT-10000',
    'QT-9999',
  ]);
});

test('a new prefix continues the count and renumbers nothing', async () => {
  const {id} = await business.draft();
  await business.renumber({quotePrefix: 'AN-'});
  expect(await next()).toBe('AN-0002');
  expect((await business.find(id)).number).toBe('QT-0001');
});

test('a series continues from another app, after a typo is corrected', async () => {
  await business.renumber({invoiceNextSeq: 10430});
  await business.renumber({invoiceNextSeq: 1043});
  const convert = async () =>
    (await business.convert((await business.signed()).id)).number;
  expect([await convert(), await convert()]).toEqual(['INV-1043', 'INV-1044']);
  await expect(business.renumber({invoiceNextSeq: 1044})).rejects.toEqual(
    refusal('nextNumberTooLow', {field: 'invoiceNextSeq', highest: 1044}),
  );
});

test('a change that would collide is refused, and a later collision is stepped over', async () => {
  await business.renumber({quotePrefix: 'A1'});
  expect(await next()).toBe('A10001');
  await expect(
    business.renumber({quotePrefix: 'A', quoteNextSeq: 10001}),
  ).rejects.toEqual(
    refusal('numberTaken', {field: 'quoteNextSeq', number: 'A10001'}),
  );
  await business.renumber({quotePrefix: 'A', quoteNextSeq: 10000});
  expect([await next(), await next()]).toEqual(['A10000', 'A10002']);
});

test.each([
  ['qt-', 'QT-'],
  ['{year}-', '2027-'],
])(
  'the prefixes %s and %s count as the same',
  async (quotePrefix, invoicePrefix) => {
    await expect(
      business.renumber({quotePrefix, invoicePrefix}),
    ).rejects.toEqual(refusal('prefixesMatch'));
  },
);

test('a yearly series restarts, and a back-dated document continues its own year', async () => {
  await business.renumber({
    quotePrefix: 'Q{year}-',
    quoteRestartsYearly: true,
    quoteNextSeq: 41,
  });
  const numbers = [];
  for (const day of ['2027-12-31', '2028-01-02', '2027-12-30', '2028-01-03']) {
    numbers.push(await next(on(day)));
  }
  expect(numbers).toEqual([
    'Q2027-0041',
    'Q2028-0001',
    'Q2027-0042',
    'Q2028-0002',
  ]);
});

test('a number keeps the year of its first save', async () => {
  await business.renumber({quotePrefix: 'Q{year}-'});
  const {id} = await business.draft();
  expect(await next({id, ...on('2028-02-01')})).toBe('Q2027-0001');
  expect(await next(on('2028-02-01'))).toBe('Q2028-0002');
});

test('no mix of overlapping saves, failed writes, deletions, prefixes and years repeats a number', async () => {
  const step = fc.record({
    kind: fc.constantFrom('save', 'save', 'save', 'fail', 'delete', 'renumber'),
    type: fc.constantFrom('quote', 'invoice'),
    year: fc.integer({min: 2026, max: 2028}),
    prefix: fc.constantFrom('A', 'a', 'A1', 'B', 'A{year}', 'A2027', ''),
    seq: fc.constantFrom(null, null, 1, 9999, 10001, 20270001),
    count: fc.nat(14),
  });
  let total = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, {maxLength: 4}), {minLength: 10}),
      async rounds => {
        await business.app.database.close();
        business = await openBusiness({isPro: true});
        const issued = [];
        const STEPS = {
          save: async ({type, year}) =>
            issued.push(await business.draft({type, ...on(`${year}-06-01`)})),
          fail: ({count}) => {
            business.state.around = (_, [text], proceed) =>
              count-- === 0 && text !== 'ROLLBACK'
                ? Promise.reject(new Error('I/O'))
                : proceed();
          },
          delete: ({count}) =>
            deleteDocument(
              business.app,
              issued[count % issued.length]?.id ?? '',
            ),
          renumber: ({type, prefix, seq, year, count}) => {
            business.state.now = new Date(`${year}-06-01T12:00`);
            return business.renumber({
              [`${type}Prefix`]: prefix,
              [`${type}RestartsYearly`]: count % 2 === 0,
              ...(seq && {[`${type}NextSeq`]: seq}),
            });
          },
        };
        for (const round of rounds) {
          await Promise.allSettled(round.map(one => STEPS[one.kind](one)));
        }
        business.state.around = (_name, _args, proceed) => proceed();
        await STEPS.save({type: 'quote', year: 2027});
        const numbers = issued.map(({number}) => number.toUpperCase());
        expect(new Set(numbers).size).toBe(numbers.length);
        expect(await register()).toHaveLength(numbers.length);
        total += numbers.length;
      },
    ),
    {...SEEDED, numRuns: 40},
  );
  expect(total).toBeGreaterThan(500);
});
