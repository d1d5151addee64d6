import './libraries';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {detectRegion} from '~domain/region';
import device from '~native';
import {png, refusal} from '../support/business';
import {newPhone, phone, SYSTEMS} from './libraries/phone';

const {files, DatePicker, PdfViewer} = device;
const textOf = async (...where) => atob(await files.read(...where));
const print = (html, path = `cache/out/${html}.pdf`) =>
  device.printer.print({html, path, width: 595, height: 842, margin: 42});

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe.each(SYSTEMS)('on %s', system => {
  beforeEach(() => newPhone(system));

  test('files are written, grown, read in part, listed and removed', async () => {
    await files.write('documents/a/b.txt', btoa('one'));
    await files.append('documents/a/b.txt', btoa(' two'));
    expect(await textOf('documents/a/b.txt', {position: 4, length: 2})).toBe(
      'tw',
    );
    expect([
      await files.size('documents/a/b.txt'),
      await files.list('documents/a'),
    ]).toEqual([7, ['b.txt']]);
    await files.remove('documents/a');
    await files.remove('documents/a');
    expect([
      await files.size('documents/a/b.txt'),
      await files.list('documents/a'),
    ]).toEqual([null, []]);
  });

  test('the statement that has gone longest unused is finalised', async () => {
    const {all} = await device.sql.open('documents/new/test.db');
    for (let number = 1; number <= 64; number += 1) {
      await all(`SELECT ${number}`);
      expect(await all('SELECT ? AS echo', [number])).toEqual([{echo: number}]);
    }
    expect(phone.finalised).toEqual(['SELECT 1']);
  });

  test('overlapping prints take turns, and each gets its own file', async () => {
    await Promise.all([print('first'), print('second')]);
    expect(await textOf('cache/out/first.pdf')).toBe('%PDF first');
    expect(await textOf('cache/out/second.pdf')).toBe('%PDF second');
  });

  test('a print is on white, with margins from exactly one source', async () => {
    await print('page');
    const {padding, bgColor, width, height} = generatePDF.mock.lastCall[0];
    expect([bgColor, width, height]).toEqual(['#FFFFFF', 595, 842]);
    expect([padding, device.printer.needsCssMargins]).toEqual(
      system === 'ios' ? [42, false] : [undefined, true],
    );
  });

  test('a print replaces a file that is already there', async () => {
    await files.write('cache/same.pdf', btoa('old'));
    await print('new', 'cache/same.pdf');
    expect(await textOf('cache/same.pdf')).toBe('%PDF new');
  });

  test('an empty output file is a failure', async () => {
    phone.printOutput = () => Buffer.alloc(0);
    await expect(print('empty')).rejects.toEqual(refusal('pdfFailed'));
  });

  test('a print that never settles times out, and the next one works', async () => {
    jest.useFakeTimers();
    phone.printOutput = html => html === 'next' && Buffer.from(html);
    const outcomes = Promise.allSettled([print('stuck'), print('next')]);
    await jest.advanceTimersByTimeAsync(36_000);
    expect((await outcomes).map(({status}) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
  });

  test('a file is shared by an encoded URL, without a message', async () => {
    const item = {
      path: 'cache/QT-1 Zoë & Co.pdf',
      mimeType: 'application/pdf',
      subject: 'QT-1',
    };
    await files.write(item.path, btoa('pdf'));
    const outcomes = [await device.share(item)];
    phone.userShares = false;
    outcomes.push(await device.share(item));
    expect(outcomes).toEqual(
      system === 'ios' ? ['shared', 'cancelled'] : ['unknown', 'unknown'],
    );
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///containers/first%20install/Caches/QT-1%20Zo%C3%AB%20%26%20Co.pdf',
      type: 'application/pdf',
      subject: 'QT-1',
      failOnCancel: false,
    });
  });

  test('a logo is shrunk, and judged by its bytes and not its label', async () => {
    expect(await device.pickLogo()).toBeNull();
    phone.photo = {assets: [{type: 'image/heic', base64: png('logo')}]};
    expect(await device.pickLogo()).toBe(png('logo'));
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      maxWidth: 600,
      maxHeight: 240,
      quality: 0.8,
    });
    phone.photo = {assets: [{type: 'image/jpg', base64: btoa('....ftypheic')}]};
    await expect(device.pickLogo()).rejects.toEqual(refusal('imageUnreadable'));
    phone.photo = {errorCode: 'permission'};
    await expect(device.pickLogo()).rejects.toEqual(
      refusal('photoAccessDenied'),
    );
  });

  test('a picked file is copied only on request', async () => {
    expect(await device.pickFile()).toBeNull();
    phone.document = Buffer.from('zip');
    const picked = await device.pickFile();
    expect([picked.size, phone.disk.paths()]).toEqual([3, []]);
    await picked.copyTo('cache/in/backup.zip');
    expect(await textOf('cache/in/backup.zip')).toBe('zip');
    phone.document = null;
    await expect(picked.copyTo('cache/x')).rejects.toEqual(
      refusal('fileUnreadable'),
    );
  });

  test('the calendar opens at local noon and reports a calendar day', () => {
    const report = jest.fn();
    const picker = () => (
      <DatePicker
        value="2027-03-14"
        onChange={report}
        onConfirm={report}
        inSheet={view => view}
      />
    );
    render(picker());
    screen.rerender(picker());
    const props =
      system === 'ios'
        ? screen.root.props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    props.onValueChange({}, new Date(2027, 2, 31, 23, 59));
    expect(props.value).toEqual(new Date(2027, 2, 14, 12));
    expect(report.mock.calls).toEqual([['2027-03-31']]);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(
      system === 'ios' ? 0 : 1,
    );
  });

  test('the PDF viewer keeps its source between renders', () => {
    render(<PdfViewer path="cache/preview.pdf" width={390} height={600} />);
    const {source} = screen.root.props;
    screen.rerender(
      <PdfViewer path="cache/preview.pdf" width={390} height={500} />,
    );
    expect(screen.root.props.source).toBe(source);
  });
});

test.each([
  ['ios', 'en-GB', 'DE', 'en-GB', 'en-DE EUR'],
  ['ios', 'de-US', 'US', 'de', 'de-US USD'],
  ['android', 'de-US', 'US', 'de', 'de-DE EUR'],
  ['android', 'es-US', 'US', 'es-US', 'es-US USD'],
  ['android', 'es-UN', 'UN', 'es-419', 'es-MX MXN'],
])(
  '%s reporting %s in %s, with Intl at %s, is %s',
  (system, languageTag, country, locale, expected) => {
    newPhone(system);
    Object.assign(phone, {
      country,
      locales: [{languageTag, languageCode: languageTag.slice(0, 2)}],
    });
    const intl = jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({locale});
    const region = detectRegion(device.readLocale());
    intl.mockRestore();
    expect(`${region.locale} ${region.currencyCode}`).toBe(expected);
  },
);
