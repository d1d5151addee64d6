// Every job that writes is run with each of its SQL statements and file operations
// failing in turn, and again with the app stopping at each and relaunching.
import {newId} from '~domain/ids';
import {makeBackup} from '~services/backup/backUp';
import {
  applyRestore,
  prepareRestore,
  undoRestore,
} from '~services/backup/restore';
import {deleteClient, reassignDocuments, saveClient} from '~services/clients';
import * as documents from '~services/documents';
import {duplicateDocument} from '~services/drafts';
import {markPaid, markUnpaid, removePayment} from '~services/payments';
import {savePreset} from '~services/presets';
import {buyPro} from '~services/pro';
import {saveSettings} from '~services/settings';
import {launch, line, openBusiness, png} from '../support/business';
import {snapshot, withoutIds} from '../support/snapshot';

// docs/data-and-backup.md states these counts.
const JOB_COUNT = 28;
const FAULT_POINTS = 321;

const PRESET = {...line(), defaultQty: '1', currencyCode: 'USD'};
const restore = async ({app}) =>
  applyRestore(app, (await prepareRestore(app)).vault);

const ids = {};
let disk;
let pickedFile;

beforeAll(async () => {
  const business = await openBusiness({newLogo: png('first')});
  const {app, state} = business;
  ids.sent = (await business.issued()).id;
  ids.signed = (
    await business.signed({deposit: {pct: '30'}, discount: {pct: '5'}})
  ).id;
  await business.pay(ids.signed, 2850);
  pickedFile = state.pickedFile = state.disk.get((await makeBackup(app)).path);
  await restore(business);
  await saveSettings(app, {
    newLogo: png('second'),
    iban: 'DE89370400440532013000',
  });
  ids.draft = (await business.draft()).id;
  ids.unpaid = (await business.issued({type: 'invoice'})).id;
  ids.payment = (await business.pay(ids.unpaid, 1000)).id;
  ids.paid = (await business.issued({type: 'invoice'})).id;
  await markPaid(app, ids.paid);
  ids.client = (await business.find(ids.draft)).clientId;
  ids.idleClient = (await saveClient(app, {id: newId(), name: 'Luis'})).id;
  await savePreset(app, PRESET);
  await app.database.close();
  disk = state.disk;
});

const JOBS = {
  'save a new quote': b =>
    b.draft({clientName: 'Nia', lines: [line(), line()]}),
  'edit a draft': b =>
    b.draft({id: ids.draft, lines: [line({description: 'New'})]}),
  'keep unsaved work': b =>
    b.app.database.housekeep(all =>
      all.unsavedWork.keep({fields: {id: 'x'}}, 'now'),
    ),
  duplicate: b => duplicateDocument(b.app, {id: ids.signed}),
  revise: b => duplicateDocument(b.app, {id: ids.sent, declineOriginal: true}),
  'mark sent': b => documents.issueDocument(b.app, ids.draft),
  decline: b => documents.declineQuote(b.app, ids.sent),
  'update details': b => documents.updateDetails(b.app, ids.sent),
  sign: b => b.sign(ids.draft),
  'convert with a deposit': b =>
    b.convert(ids.signed, {clientAddress: 'Pier 4'}),
  'delete a signed quote': b => documents.deleteDocument(b.app, ids.signed),
  'record a deposit': b => b.pay(ids.signed, 100),
  'record the last payment': b => b.pay(ids.unpaid, 9000),
  'correct a payment': b => b.pay(ids.unpaid, 10000, {id: ids.payment}),
  'remove a payment': b =>
    removePayment(b.app, {documentId: ids.unpaid, id: ids.payment}),
  'mark paid': b => markPaid(b.app, ids.unpaid),
  'mark unpaid': b => markUnpaid(b.app, ids.paid),
  'rename a client': b =>
    saveClient(b.app, {id: ids.client, name: 'Dana Smith'}),
  'delete a client': b => deleteClient(b.app, ids.idleClient),
  reassign: b =>
    reassignDocuments(b.app, {fromId: ids.client, toId: ids.idleClient}),
  'save a preset': b => savePreset(b.app, {...PRESET, unitPriceMinor: 1}),
  'delete a preset': b =>
    b.app.database.write(all => all.presets.remove(PRESET.id)),
  'change the logo': b =>
    saveSettings(b.app, {name: 'Wren', newLogo: png('third')}),
  'remove the logo': b => saveSettings(b.app, {logoName: null}),
  'change the numbering': b =>
    b.renumber({quotePrefix: 'AN-', invoiceNextSeq: 1043}),
  'buy Pro': b => buyPro(b.app),
  restore,
  'undo a restore': b => undoRestore(b.app),
};

/** Runs a job with the calls that `fails` picks failing, then relaunches. */
const attempt = async (job, fails, {survives} = {}) => {
  let business = await (await launch({disk: disk.copy(), pickedFile})).start();
  const stateOf = async () => withoutIds(await snapshot(business));
  const {around} = business.state;
  let calls = 0;
  business.state.around = (_name, _args, proceed) =>
    fails(calls++) ? Promise.reject(new Error('disk I/O error')) : proceed();
  const error = await job(business).then(
    () => null,
    reason => reason,
  );
  business.state.around = around;
  const running = survives && (await stateOf());
  business = await business.relaunch();
  const stored = await stateOf();
  const vaults = business.state.disk.list('documents/vaults');
  await business.app.database.close();
  return {calls, error, running, stored, vaults};
};

let points = 0;

test.each(Object.keys(JOBS))('%s happens wholly or not at all', async name => {
  const before = await attempt(
    async () => {},
    () => false,
  );
  const after = await attempt(JOBS[name], () => false);
  expect(after.error).toBeNull();
  expect(after.stored).not.toEqual(before.stored);

  for (let point = 0; point < after.calls; point += 1) {
    const failed = await attempt(JOBS[name], call => call === point, {
      survives: true,
    });
    const stopped = await attempt(JOBS[name], call => call >= point);
    for (const {error, stored, vaults} of [failed, stopped]) {
      expect(stored).toEqual(error ? before.stored : after.stored);
      expect(vaults).toHaveLength(3);
      // The first two codes are for reading what the job needs, before any write.
      expect([
        undefined,
        'readFailed',
        'fileUnreadable',
        'saveFailed',
      ]).toContain(error?.code);
    }
    // Until the relaunch sweeps it, a file that no row names may remain.
    const {images, looseImages, ...rows} = failed.stored;
    expect(failed.running).toMatchObject({
      ...rows,
      images: expect.arrayContaining(images),
    });
  }
  points += after.calls;
});

test('the documented counts are the real ones', () => {
  expect([Object.keys(JOBS).length, points]).toEqual([JOB_COUNT, FAULT_POINTS]);
});
