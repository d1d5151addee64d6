import {unzipSync} from 'fflate';
import {migrate} from '~database/migrate';
import migrations from '~database/migrations';
import {shareRawData} from '~services/backup/rawData';
import {openData, sweepFiles} from '~services/launch';
import {sharePdf} from '~services/pdf';
import {launch, openBusiness, refusal} from '../support/business';
import {snapshot} from '../support/snapshot';

const FILE = 'documents/vaults/1/quotebelt.db';

let business;
beforeEach(async () => {
  business = await openBusiness();
  await business.signed();
});

const version = async () =>
  (await business.raw().all('PRAGMA user_version'))[0].user_version;

test.each([
  ['fails halfway', 'DELETE FROM signatures; SELECT missing FROM clients'],
  ['would orphan rows', 'DELETE FROM clients'],
])('a migration that %s leaves the old data whole', async (_, script) => {
  const before = await snapshot(business);
  await expect(
    migrate(business.raw(), [...migrations, script]),
  ).rejects.toThrow();
  expect(await snapshot(business)).toEqual(before);
  expect(await version()).toBe(migrations.length);
});

test('a migration that rebuilds a table loses no row that refers to it', async () => {
  const before = await snapshot(business);
  const [{sql}] = await business
    .raw()
    .all("SELECT sql FROM sqlite_schema WHERE name = 'documents'");
  await migrate(business.raw(), [
    ...migrations,
    `CREATE TABLE kept AS SELECT * FROM documents; DROP TABLE documents; ${sql};
     INSERT INTO documents SELECT * FROM kept; DROP TABLE kept`,
  ]);
  expect(await snapshot(business)).toEqual(before);
  expect(await business.raw().all('PRAGMA foreign_keys')).toEqual([
    {foreign_keys: 1},
  ]);
});

test.each([
  ['databaseTooNew', bytes => bytes.fill(9, 63, 64)],
  ['databaseUnreadable', bytes => bytes.fill(7, 0, 200)],
])(
  '%s: nothing is touched, and the raw file can be shared',
  async (code, spoil) => {
    await business.app.database.close();
    const {disk} = business.state;
    disk.set(FILE, spoil(disk.get(FILE)));
    const stored = () =>
      disk
        .paths('documents')
        .map(path => Buffer.from(disk.get(path)).toString('hex'));
    const before = stored();

    const next = await launch({disk});
    await expect(openData(next.app)).rejects.toEqual(refusal(code));
    await sweepFiles(next.app);
    await shareRawData(next.app);
    expect(stored()).toEqual(before);
    expect(
      Buffer.compare(
        unzipSync(next.lastShared())['quotebelt.db'],
        disk.get(FILE),
      ),
    ).toBe(0);
  },
);

test('a failed rollback does not hide the first error', async () => {
  business.state.around = (_, [text], proceed) =>
    /^(COMMIT|ROLLBACK)/.test(text)
      ? Promise.reject(new Error(text))
      : proceed();
  await expect(business.draft()).rejects.toMatchObject({
    code: 'saveFailed',
    cause: {message: 'COMMIT'},
  });
});

test('a shared file is swept at a launch after a day, not sooner', async () => {
  await sharePdf(business.app, (await business.list())[0].id);
  business = await business.relaunch();
  expect(business.state.disk.paths('cache')).toHaveLength(1);
  business.state.now = new Date('2027-01-10T08:00');
  business = await business.relaunch();
  expect(business.state.disk.paths('cache')).toEqual([]);
});

test('a cancelled share leaves no file', async () => {
  business.state.shareOutcome = 'cancelled';
  await sharePdf(business.app, (await business.list())[0].id);
  expect(business.state.disk.paths('cache')).toEqual([]);
});

test('a sweep during a signing takes nothing that the signing needs', async () => {
  const {id} = await business.draft();
  await Promise.all([
    business.sign(id),
    sweepFiles(business.app),
    sweepFiles(business.app),
  ]);
  expect(business.images()).toHaveLength(2);
});
