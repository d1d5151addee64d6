// A backup is untrusted input.
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {makeBackup} from '~services/backup/backUp';
import {applyRestore, prepareRestore} from '~services/backup/restore';
import {openBusiness, refusal} from '../support/business';
import {snapshot} from '../support/snapshot';

let business;
let good;
beforeEach(async () => {
  business = await openBusiness();
  await business.convert((await business.signed()).id);
  good = Buffer.from(
    business.state.disk.get((await makeBackup(business.app)).path),
  );
});

const rezipped = change => {
  const entries = unzipSync(good);
  return zipSync(change(entries) ?? entries);
};
const edited = (name, change) => () =>
  rezipped(entries => {
    const value = JSON.parse(strFromU8(entries[name]));
    change(value);
    entries[name] = strToU8(JSON.stringify(value));
  });
const withQuote = change =>
  edited('numbers/1.json', ([first]) => change(first.document));
const imageIn = entries =>
  Object.keys(entries).find(name => name.startsWith('images/'));
const without = nameIn => () =>
  rezipped(entries => {
    delete entries[nameIn(entries)];
  });
/** Rewrites the unpacked size that the directory states for its first entry. */
const declaring = size => () => {
  good.writeUInt32LE(size, good.readUInt32LE(good.length - 6) + 24);
  return good;
};

test.each([
  ['an empty file', 'notABackup', () => new Uint8Array(0)],
  ['a PDF', 'notABackup', () => strToU8('%PDF-1.7 '.repeat(20))],
  ['some other zip', 'notABackup', () => zipSync({'a.txt': strToU8('a')})],
  [
    'another app’s manifest',
    'notABackup',
    () => zipSync({'manifest.json': strToU8('{}')}),
  ],
  ['half a file', 'backupCut', () => good.subarray(0, good.length / 2)],
  ['a file short of one byte', 'backupCut', () => good.subarray(0, -1)],
  ['a missing page', 'backupCut', without(() => 'numbers/1.json')],
  ['a missing image', 'backupCut', without(imageIn)],
  [
    'a changed byte',
    'backupDamaged',
    () => good.fill(0, good.indexOf('PNG') + 9, good.indexOf('PNG') + 10),
  ],
  ['more data than is declared', 'backupDamaged', declaring(10)],
  ['a huge entry', 'backupTooLarge', declaring(3e9)],
  ['a huge file', 'backupTooLarge', () => ({length: 2e9 + 1})],
  [
    'a newer format',
    'backupTooNew',
    edited('manifest.json', all => (all.format = 2)),
  ],
  [
    'a colour that is CSS',
    'backupInvalid',
    edited('manifest.json', all => (all.settings.brandColor = 'red}')),
  ],
  [
    'equal prefixes',
    'backupInvalid',
    edited('manifest.json', all => (all.series[0].prefix = 'QT-')),
  ],
  [
    'a path as an image name',
    'backupInvalid',
    withQuote(quote => (quote.signature.imageName = '../../x.png')),
  ],
  [
    'an image that is a page',
    'backupInvalid',
    () => rezipped(all => ({...all, [imageIn(all)]: strToU8('<svg/>')})),
  ],
  [
    'a negative quantity',
    'backupInvalid',
    withQuote(quote => (quote.lines[0].qty = '-1')),
  ],
  [
    'a day that does not exist',
    'backupInvalid',
    withQuote(quote => (quote.issueDate = '2026-02-30')),
  ],
  [
    'a total that its lines do not give',
    'backupInvalid',
    withQuote(quote => (quote.totalMinor += 1)),
  ],
  [
    'a signed quote without a signature',
    'backupInvalid',
    withQuote(quote => (quote.signature = null)),
  ],
  [
    'an unknown client',
    'backupInvalid',
    edited('clients/1.json', clients => clients.pop()),
  ],
  [
    'a number used twice',
    'backupInvalid',
    edited('numbers/1.json', all => (all[1].number = 'qt-0001')),
  ],
])('%s is refused as %s, and nothing changes', async (_, code, makeFile) => {
  const {disk} = business.state;
  const before = [await snapshot(business), disk.paths()];
  business.state.pickedFile = makeFile();
  await expect(prepareRestore(business.app)).rejects.toEqual(refusal(code));
  expect([await snapshot(business), disk.paths()]).toEqual(before);
});

const renamed = (entries, rename, convert = bytes => bytes) =>
  Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [
      rename(name),
      convert(bytes, name),
    ]),
  );
const asNotepadSaves = (bytes, name) =>
  name.endsWith('.json')
    ? strToU8(
        `\uFEFF${JSON.stringify(JSON.parse(strFromU8(bytes)), null, 2).replace(
          /\n/g,
          '\r\n',
        )}`,
      )
    : bytes;

test.each([
  [
    'zipped again on a Mac',
    all => ({
      '__MACOSX/Sicherung/._manifest.json': strToU8('junk'),
      ...renamed(all, name => `Sicherung März/${name}`),
    }),
  ],
  [
    'saved again on Windows',
    all => renamed(all, name => name.replace('/', '\\'), asNotepadSaves),
  ],
  [
    'with paths among its names',
    all => ({...all, '../../1/quotebelt.db': strToU8('x')}),
  ],
])('a backup %s restores the same data', async (_, change) => {
  const options = {without: ['backupState']};
  const before = await snapshot(business, options);
  business.state.pickedFile = rezipped(change);
  await applyRestore(business.app, (await prepareRestore(business.app)).vault);
  expect(await snapshot(business, options)).toEqual(before);
  expect(
    business.state.disk.paths().filter(path => path.includes('..')),
  ).toEqual([]);
});
