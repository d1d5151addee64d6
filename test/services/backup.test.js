import {isBackupDue} from '~domain/backupFormat';
import {makeBackup} from '~services/backup/backUp';
import * as restores from '~services/backup/restore';
import {deleteDocument} from '~services/documents';
import {saveSettings} from '~services/settings';
import {loadSample} from '../../dev/sample';
import {launch, line, openBusiness, png} from '../support/business';
import {snapshot} from '../support/snapshot';

const OWN_TO_THE_PHONE = {without: ['backupState', 'entitlement']};

const backUp = async ({app, state}, options) =>
  state.disk.get((await makeBackup(app, options)).path);
const restore = async ({app, state}, file) => {
  state.pickedFile = file;
  return restores.applyRestore(app, (await restores.prepareRestore(app)).vault);
};
const sample = async count => {
  const business = await launch();
  let drawn = 0;
  await loadSample(business.device, {
    count,
    drawPng: () => png(`picture ${drawn++}`),
  });
  return business.start();
};
const numbersOf = async business =>
  (await business.list()).map(row => row.number);

const expectSameAfterRestore = async (source, file) => {
  let target = await (await launch()).start();
  await restore(target, file);
  target = await target.relaunch();
  const [before, after] = await Promise.all(
    [source, target].map(one => snapshot(one, OWN_TO_THE_PHONE)),
  );
  expect(
    Object.keys(before).filter(
      table => `${after[table]}` !== `${before[table]}`,
    ),
  ).toEqual([]);
  for (const {id} of await source.list()) {
    expect(await target.html(id)).toBe(await source.html(id));
  }
  return after;
};

test('a restore into an empty app gives the same rows, images and PDFs', async () => {
  const source = await sample(0);
  await saveSettings(source.app, {
    newLogo: png('newer'),
    iban: 'DE89370400440532013000',
  });
  await source.renumber({
    quotePrefix: 'Q {year}/',
    quoteRestartsYearly: true,
    invoiceNextSeq: 1043,
  });
  const odd = '1/2" \\ <Zoë> 🔌 \u2019 null';
  const quote = await source.signed({
    clientName: odd,
    notes: `${odd}\n\n7`,
    lines: [line({description: '007'})],
  });
  await source.pay(quote.id, 500, {note: odd});
  await source.convert(quote.id);
  await deleteDocument(source.app, quote.id);
  const {images} = await expectSameAfterRestore(source, await backUp(source));
  expect(images).toHaveLength(6);
});

test('so does one of 5,000 documents, written in small parts with progress', async () => {
  const source = await sample(5000);
  const progress = [];
  let largestWrite = 0;
  source.state.around = (name, args, proceed) => {
    largestWrite = Math.max(
      largestWrite,
      name === 'files.append' ? args[1].length : 0,
    );
    return proceed();
  };
  const file = await backUp(source, {onProgress: done => progress.push(done)});
  expect(largestWrite).toBeLessThan(file.length / 5);
  expect(new Set(progress).size).toBeGreaterThan(50);
  expect((await expectSameAfterRestore(source, file)).documents).toHaveLength(
    5000,
  );
});

test('a backup is made and restored even if an image is gone', async () => {
  const source = await openBusiness();
  const {id} = await source.signed();
  source.state.disk.remove('documents/vaults/1/images');
  await expectSameAfterRestore(source, await backUp(source));
  expect(await source.text(id)).toContain(
    'The signature image is missing D. Okafor',
  );
});

describe('restoring over newer work', () => {
  let business;
  let file;
  beforeEach(async () => {
    business = await openBusiness();
    await business.signed();
    file = await backUp(business);
    await business.signed({clientName: 'Luis'});
  });

  test('first shows both sides, and changes nothing if it is cancelled', async () => {
    const before = await snapshot(business);
    business.state.pickedFile = file;
    expect(await restores.prepareRestore(business.app)).toMatchObject({
      incoming: {
        name: 'Finch Electrical',
        quoteCount: 1,
        invoiceCount: 0,
        clientCount: 1,
      },
      current: {quoteCount: 2, clientCount: 2},
    });
    await restores.cancelRestore(business.app);
    expect(await snapshot(business)).toEqual(before);
    expect(business.state.disk.list('documents/vaults')).toEqual(['1']);
  });

  test('can be undone after a relaunch, and redone, and never repeats a number', async () => {
    await restore(business, file);
    expect((await business.draft()).number).toBe('QT-0003');
    business = await business.relaunch();

    expect(await restores.restoreReversal(business.app)).toBe('undo');
    await restores.undoRestore(business.app);
    await business.draft();
    expect(await numbersOf(business)).toEqual([
      'QT-0004',
      'QT-0002',
      'QT-0001',
    ]);
    expect(business.images()).toHaveLength(2);

    expect(await restores.restoreReversal(business.app)).toBe('redo');
    await restores.undoRestore(business.app);
    await business.draft();
    expect(await numbersOf(business)).toEqual([
      'QT-0005',
      'QT-0003',
      'QT-0001',
    ]);
  });

  test('loses neither side if the marker file goes missing', async () => {
    await restore(business, file);
    business.state.disk.remove('documents/vaults/use-1-2-1');
    business = await business.relaunch();
    expect(business.state.disk.list('documents/vaults')).toEqual(['1', '2']);
  });

  test('keeps the replaced data only until the next restore', async () => {
    await restore(business, file);
    await restore(business, file);
    expect(business.state.disk.list('documents/vaults').sort()).toEqual([
      '2',
      '3',
      'use-2-3-2',
    ]);
  });
});

test.each([true, false])(
  'a phone with Pro %s keeps that through a restore',
  async isPro => {
    const file = await backUp(await openBusiness({isPro: !isPro}));
    expect((await restore(await openBusiness({isPro}), file)).isPro).toBe(
      isPro,
    );
  },
);

test('the reminder comes 30 days after the first change that no backup holds', async () => {
  const business = await openBusiness();
  const isDue = async today =>
    isBackupDue(await business.read(all => all.backupState.get()), today);
  await business.app.database.housekeep(all =>
    all.backupState.noteBackup('2027-01-08T15:00:00Z'),
  );
  expect(await isDue('2027-06-01')).toBe(false);
  for (const day of ['2027-03-01', '2027-03-20']) {
    business.state.now = new Date(`${day}T12:00`);
    await business.draft();
  }
  expect([await isDue('2027-03-30'), await isDue('2027-03-31')]).toEqual([
    false,
    true,
  ]);
});
