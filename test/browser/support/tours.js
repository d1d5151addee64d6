// Walks that go through the screens, sheets and dialogs, in any language.
// Each calls `visit(name)` wherever there is something to look at.
const LONG_NAME =
  'Wohnungseigentümergemeinschaft Bürgermeister-Smidt-Straße 112–118, vertreten durch die Hausverwaltung';

const firstLaunch = async (phone, visit) => {
  const {t, page} = phone;
  await page.goto('/?bare');
  await phone.sees(t('setup.title'));
  await visit('setup');
  await phone.tap(t('setup.save'));
  await phone.row(t('setup.contact'));
  await visit('setup-error-and-contact');
  await phone.row(t('region.currency'));
  await visit('currency-picker');
  await phone.tap(t('common.close'));
  await phone.row(t('region.locale'));
  await visit('locale-picker');
  await phone.tap(t('common.close'));
  await phone.control('denyPhotos', true);
  await phone.tap(t('logo.add'));
  await visit('photo-access-denied');
  await phone.tap(t('common.cancel'));
  await phone.fill(t('fields.businessName'), 'Elektro Lindner');
  await phone.control('failNextWrite', true);
  await phone.tap(t('setup.save'));
  await phone.sees(t('errors.saveFailed'));
  await visit('save-failed');
  await phone.tap(t('common.retry'));
  await phone.sees(t('dashboard.emptyTitle'));
  await visit('dashboard-empty');
  await phone.tab('Clients');
  await visit('clients-empty');
  await phone.tab('Documents');
  await visit('documents-empty');
  await phone.tap(t('new.document'));
  await visit('new-document-menu');
  await phone.tap(t('new.quote'));
  await phone.sees(t('editor.noLines'));
  await visit('editor-empty');
  await phone.tap(t('presets.addFrom'));
  await visit('preset-picker-empty');
};

const quoting = async (phone, visit) => {
  const {t} = phone;
  await phone.openSample();
  await visit('dashboard');
  await phone.tap(t('new.quote'));
  await phone.fill(t('fields.client'), 'Da');
  await visit('editor-client-search');
  await phone.row('Dana Okafor');
  await phone.row('Electrician');
  await phone.row('12/2 cable');
  await phone.tap(t('presets.addFrom'));
  await visit('preset-picker');
  await phone.row('GFCI');
  await visit('editor');
  await phone.tap(t('line.add'));
  await phone.fill(t('fields.description'), 'Out');
  await phone.fill(t('fields.unitPrice'), '12.50');
  await visit('line-sheet');
  await phone.tap(t('common.close'));
  await visit('discard-question');
  await phone.tap(t('common.discard'));
  await phone.tap(t('editor.reorder'));
  await visit('editor-reordering');
  await phone.tap(t('common.done'));
  await phone.row(t('editor.details'));
  await phone.fill(t('fields.taxRate'), '7');
  await phone.fill(t('payments.deposit'), '30');
  await visit('editor-details');
  await phone.row(`${t('fields.endDate.quote')},`);
  await visit('date-picker');
  await phone.tap(t('common.done'));
  await phone.tap(t('editor.resetRates'));
  await phone.choose(t('markup.included'));
  await phone.tap(t('editor.saveAndSign'));
  await phone.draw();
  await visit('signature');
  await phone.tap(t('signature.review', {count: 3}));
  await visit('signature-review');
  await phone.tap(t('common.close'));
  await phone.row('Dana Okafor');
  await phone.tap(t('signature.accept'));
  await phone.sees(t('signature.thanks'));
  await visit('signature-thanks');
  await phone.tap(t('common.done'));
  await visit('quote-signed');
  await phone.tap(t('actions.preview'));
  await phone.get('img', 'Page 1').waitFor();
  await visit('pdf-preview');
  await phone.back();
  await phone.menu(t('actions.remove'));
  await visit('delete-question');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('actions.convert'));
  await visit('convert-sheet');
};

const invoicing = async (phone, visit) => {
  const {t} = phone;
  await phone.openSample();
  await phone.tab('Documents');
  await visit('documents');
  await phone.row('INV-0004');
  await visit('invoice-part-paid');
  await phone.tap(t('actions.addPayment.invoice'));
  await visit('payment-sheet');
  await phone.tap(t('common.close'));
  for (const [number, name] of [
    ['INV-0003', 'invoice-paid'],
    ['INV-0002', 'invoice-overdue'],
    ['QT-0004', 'quote-draft'],
    ['QT-0006', 'quote-sent'],
  ]) {
    await phone.back();
    await phone.row(number);
    await visit(name);
  }
  await phone.tap(t('document.moreActions'));
  await visit('document-menu');
  await phone.row(t('actions.revise'));
  await phone.sees(t('revision.keep'));
  await visit('revise-question');
  await phone.tap(t('common.cancel'));
  await phone.menu(t('actions.decline'));
  await visit('decline-question');
  await phone.tap(t('common.cancel'));
  await phone.back();
  await phone.row('QT-0004');
  await phone.control('shareOutcome', 'unknown');
  await phone.tap(t('actions.share'));
  await phone.sees(t('share.locks'));
  await visit('sent-question');
  await phone.tap(t('common.notYet'));
  await phone.back();
  await phone.tap(t('fields.status'));
  await visit('status-filter');
  await phone.choose(t('status.overdue'));
  await phone.tap(t('documents.period'));
  await visit('period-filter');
  await phone.choose(t('period.custom'));
  await visit('custom-period');
  await phone.tap(t('documents.apply'));
  await phone.search('zzz');
  await visit('documents-no-match');
  await phone.tab('Clients');
  await visit('clients');
  await phone.row('Harbor');
  await visit('client');
  await phone.tap(t('clients.delete'));
  await visit('client-delete-refused');
  await phone.tap(t('reassign.title'));
  await visit('reassign-sheet');
  await phone.tap(t('common.close'));
  await phone.tap(t('clients.edit'));
  await visit('client-form');
};

const settings = async (phone, visit) => {
  const {t} = phone;
  const open = page => phone.row(new RegExp(`^${t(`pages.${page}`)}`));
  await phone.openSample();
  await phone.tab('Settings');
  await visit('settings');
  for (const page of ['Profile', 'Payment', 'Tax', 'Defaults', 'Region']) {
    await open(page);
    await visit(`settings-${page.toLowerCase()}`);
    await phone.back();
  }
  await open('Csv');
  await visit('csv-format');
  await phone.tap(t('common.close'));
  await open('Numbering');
  await visit('settings-numbering');
  await phone.row(t('register.title'));
  await visit('number-register');
  await phone.back();
  await phone.back();
  await open('Presets');
  await visit('presets');
  await phone.row('Call-out');
  await visit('preset-form');
  await phone.back();
  await phone.back();
  await phone.control('behaviour', 'fail');
  await open('Branding');
  await visit('paywall-unavailable');
  await phone.control('behaviour', 'succeed');
  await phone.tap(t('common.retry'));
  await visit('paywall');
  await phone.tap(t('pro.buy'));
  await phone.sees(t('pro.welcome'));
  await visit('paywall-bought');
  await phone.tap(t('common.continue'));
  await phone.choose(t('colours.yellow'));
  await visit('settings-branding');
};

/** Overwrites the database that the preview has stored. */
const spoilDatabase = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('keyval-store').onsuccess = ({target}) => {
          const change = target.result.transaction('keyval', 'readwrite');
          change
            .objectStore('keyval')
            .put(
              new Uint8Array(4096).fill(7),
              'documents/vaults/1/quotebelt.db',
            );
          change.oncomplete = () => resolve();
        };
      }),
  );

const recovery = async (phone, visit) => {
  const {t, page} = phone;
  await phone.openSample();
  await phone.tab('Settings');
  await phone.row(new RegExp(`^${t('pages.Backup')}`));
  await visit('backup');
  const backup = await phone.shared(() => phone.tap(t('backup.now')));
  await phone.sees(t('done.backedUp'));
  await spoilDatabase(page);
  await page.reload();
  await phone.sees(t('errors.databaseUnreadable'));
  await visit('database-unopened');
  await phone.row(t('restore.title'));
  const cut = {...backup, bytes: backup.bytes.subarray(0, 900)};
  await phone.pickFile(t('restore.choose'), cut);
  await phone.sees(t('errors.backupCut'));
  await visit('restore-refused');
  await phone.pickFile(t('restore.choose'), backup);
  await phone.sees('Finch Electrical');
  await visit('restore-plan');
  await phone.tap(t('restore.apply'));
  await phone.sees(t('restore.done'));
  await visit('restored');
  await phone.tap(t('common.done'));
  await phone.tab('Settings');
  await phone.row(new RegExp(`^${t('pages.Backup')}`));
  await phone.row(t('backup.reverse.undo'));
  await visit('undo-question');
};

const extremes = async (phone, visit) => {
  const {t, page} = phone;
  await phone.setUp({name: LONG_NAME, tax: '19.1234', markup: '12.5'});
  await phone.writeQuote({
    client: LONG_NAME,
    lines: [
      {
        kind: 'materials',
        description: LONG_NAME,
        qty: '99999',
        price: '654321.98',
      },
    ],
  });
  await visit('long-editor');
  await page.waitForTimeout(600);
  await page.reload();
  await phone.sees(t('common.continue'));
  await visit('unsaved-work');
  await phone.tap(t('common.continue'));
  await phone.tap(t('editor.saveAndSign'));
  await phone.sees(t('signature.hint'));
  await visit('long-signature');
  await phone.sign(LONG_NAME);
  await phone.sees(t('done.signed'));
  await visit('long-document');
  await page.reload();
  await phone.sees(t('dashboard.recent'));
  await visit('long-dashboard');
  await phone.tab('Clients');
  await phone.row(LONG_NAME);
  await visit('long-client');
};

export const TOURS = {
  firstLaunch,
  quoting,
  invoicing,
  settings,
  recovery,
  extremes,
};

const german = {locale: 'de-DE', language: 'de', timezoneId: 'Europe/Berlin'};

/** Playwright options for each way that the app has to look right. */
export const LOOKS = {
  light: {},
  dark: {colorScheme: 'dark'},
  'german-320': {...german, viewport: {width: 320, height: 640}},
  tablet: {viewport: {width: 820, height: 1180}},
  'double-text': {doubleText: true},
};
