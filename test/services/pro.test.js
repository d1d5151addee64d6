import {deleteDocument} from '~services/documents';
import {duplicateDocument} from '~services/drafts';
import {buyPro, restorePro, verifyPro} from '~services/pro';
import {openBusiness, refusal} from '../support/business';

let business;
let app;
beforeEach(async () => {
  business = await openBusiness({brandColor: '#0F766E', hideFooter: true});
  app = business.app;
});

const isPro = async () =>
  (await business.read(({entitlement}) => entitlement.get())).isPro;

test('the free tier holds 20 quotes, however they are made, and any number of invoices', async () => {
  const sent = await business.issued();
  const signed = await business.signed();
  const saves = await Promise.allSettled(
    Array.from({length: 19}, () => business.draft()),
  );
  expect(saves.map(save => save.reason?.code).filter(Boolean)).toEqual([
    'quoteLimit',
  ]);
  await expect(
    duplicateDocument(app, {...sent, declineOriginal: true}),
  ).rejects.toEqual(refusal('quoteLimit'));
  expect((await business.find(sent.id)).status).toBe('sent');

  await business.draft({id: saves[0].value.id, notes: 'Still editable'});
  await duplicateDocument(app, await business.convert(signed.id));
  await deleteDocument(app, sent.id);
  expect((await business.draft()).number).toBe('QT-0021');
  await buyPro(app);
  expect((await business.draft()).number).toBe('QT-0022');
});

test.each(['cancel', 'pending'])(
  'a purchase that ends in %s grants nothing',
  async behaviour => {
    business.state.store.behaviour = behaviour;
    await buyPro(app);
    expect(await isPro()).toBe(false);
  },
);

test('Pro ends on a definite answer, never on an error', async () => {
  await buyPro(app);
  Object.assign(business.state.store, {behaviour: 'fail', owned: false});
  await expect(restorePro(app)).rejects.toEqual(refusal('storeUnavailable'));
  expect(await isPro()).toBe(true);
  business.state.store.behaviour = 'succeed';
  await verifyPro(app);
  expect(await isPro()).toBe(false);
});

test('a purchase is finished only once it is saved', async () => {
  const finish = jest.fn(async () => {});
  app.device.billing.purchase = async () => ({status: 'owned', finish});
  const {around} = business.state;
  business.state.around = () => Promise.reject(new Error('disk full'));
  await expect(buyPro(app)).rejects.toEqual(refusal('saveFailed'));
  expect(finish).not.toHaveBeenCalled();
  business.state.around = around;
  await buyPro(app);
  expect(finish).toHaveBeenCalledTimes(1);
});

test('the PDF has the branding only while Pro lasts', async () => {
  const {id} = await business.signed();
  const marks = async () => {
    const html = await business.html(id);
    return ['#0F766E', 'Made with Quotebelt'].filter(mark =>
      html.includes(mark),
    );
  };
  expect(await marks()).toEqual(['Made with Quotebelt']);
  await buyPro(app);
  expect(await marks()).toEqual(['#0F766E']);
});
