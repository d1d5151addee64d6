import {deleteDocument} from '~services/documents';
import {markPaid, markUnpaid, removePayment} from '~services/payments';
import {sendReminder} from '~services/reminder';
import {line, openBusiness, refusal} from '../support/business';

let business;
let app;
beforeEach(async () => {
  business = await openBusiness();
  app = business.app;
});

const invoice = async changes =>
  (await business.issued({type: 'invoice', ...changes})).id;
const standing = async id => {
  const {status, paidAt, payments} = await business.find(id);
  return [status, paidAt, payments.map(payment => payment.amountMinor)];
};
const withDeposit = async amountMinor => {
  const quoteId = (await business.signed()).id;
  const deposit = await business.pay(quoteId, amountMinor, {
    paidOn: '2027-01-02',
  });
  return {quoteId, deposit, id: (await business.convert(quoteId)).id};
};

test('marking paid twice at once pays once, and it stays paid', async () => {
  const id = await invoice();
  await Promise.all([markPaid(app, id), markPaid(app, id)]);
  expect(await standing(id)).toEqual(['paid', '2027-01-08', [10000]]);
  await markUnpaid(app, id);
  expect(await standing(id)).toEqual(['unpaid', null, []]);
});

test('an invoice for nothing can be marked paid and unpaid', async () => {
  const id = await invoice({lines: [line({unitPriceMinor: 0})]});
  await markPaid(app, id);
  expect((await business.find(id)).status).toBe('paid');
  await markUnpaid(app, id);
  expect((await business.find(id)).status).toBe('unpaid');
});

test('part payments settle an invoice, and none may overpay it', async () => {
  const id = await invoice();
  const first = await business.pay(id, 4000);
  await expect(business.pay(id, 6001)).rejects.toEqual(refusal('overpaid'));
  await expect(business.pay(id, 0)).rejects.toEqual(refusal('zeroPayment'));
  expect((await business.dashboard()).pending).toMatchObject({
    totalMinor: 10000,
    receivedMinor: 4000,
  });
  await business.pay(id, 6000, {paidOn: '2027-01-20'});
  expect(await standing(id)).toEqual(['paid', '2027-01-20', [4000, 6000]]);
  await expect(business.pay(id, 4001, {id: first.id})).rejects.toEqual(
    refusal('overpaid'),
  );
  await business.pay(id, 3000, {id: first.id});
  expect(await standing(id)).toEqual(['unpaid', null, [3000, 6000]]);
});

test('"Mark unpaid" undoes only the payment that settled it', async () => {
  const {id} = await withDeposit(3000);
  const early = await business.pay(id, 2000, {paidOn: '2027-01-05'});
  await markPaid(app, id);
  await business.pay(id, 2000, {...early, note: 'Cash'});
  await markUnpaid(app, id);
  expect(await standing(id)).toEqual(['unpaid', null, [3000, 2000]]);
});

test('a deposit that covers the invoice pays it, and "Mark unpaid" leaves it alone', async () => {
  const {id, quoteId, deposit} = await withDeposit(10000);
  expect(await standing(id)).toEqual(['paid', '2027-01-02', [10000]]);
  await expect(markUnpaid(app, id)).rejects.toEqual(refusal('paidByDeposit'));
  await removePayment(app, {documentId: quoteId, id: deposit.id});
  expect(await standing(id)).toEqual(['unpaid', null, []]);
});

test.each([
  ['id', 'quoteId'],
  ['quoteId', 'id'],
])(
  'a deposit survives deleting one of its two documents (%s)',
  async (first, second) => {
    const ids = await withDeposit(3000);
    await deleteDocument(app, ids[first]);
    expect((await business.find(ids[second])).receivedMinor).toBe(3000);
    expect((await business.dashboard()).pending.receivedMinor).toBe(3000);
    await deleteDocument(app, ids[second]);
    expect(await business.raw().all('SELECT * FROM payments')).toEqual([]);
  },
);

test('only a signed quote takes a deposit', async () => {
  const {id} = await business.issued();
  await expect(business.pay(id, 100)).rejects.toEqual(refusal('wrongStatus'));
});

test('the overdue amount and a reminder state the balance', async () => {
  const {id} = await withDeposit(3000);
  business.state.now = new Date('2027-01-23T08:00');
  await sendReminder(app, id);
  expect((await business.dashboard()).overdueMinor).toBe(7000);
  expect(business.state.shared[0].message).toContain(
    'invoice INV-0001 was due on Jan 22, 2027, with $70.00 still to pay',
  );
});
