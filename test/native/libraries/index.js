// Mocks each device library as its source behaves on the system under test.
// Import this before anything from src/native.
import {createSql} from '../../standIns/sql';
import {engineReady, png} from '../../support/business';
import mockFileSystem from './fileSystem';
import {isIos, phone} from './phone';
import mockStore from './store';

const mockSqlite = {
  openDatabaseAsync: async (name, _options, directory) => {
    const sql = createSql(await engineReady, phone.disk);
    const connection = await sql.open(`${directory}/${name}`);
    const executeAsync = text => async params => {
      const rows = await connection.all(text, params);
      const [{id}] = await connection.all('SELECT last_insert_rowid() AS id');
      return {lastInsertRowId: id, getAllAsync: async () => rows};
    };
    return {
      execAsync: connection.exec,
      closeAsync: connection.close,
      prepareAsync: async text => ({
        executeAsync: executeAsync(text),
        finalizeAsync: async () => phone.finalised.push(text),
      }),
    };
  },
};

const mockGeneratePdf = jest.fn(
  ({html, fileName}) =>
    new Promise((resolve, reject) => {
      if (phone.printing && !isIos()) {
        return reject(new Error('CONVERSION_IN_PROGRESS'));
      }
      // iOS keeps one callback, so an earlier job never settles.
      phone.printing = resolve;
      const filePath = isIos()
        ? `${phone.root}/tmp/${fileName}.pdf`
        : `${phone.root}/Caches/${fileName}48213.pdf`;
      setTimeout(() => {
        const output = phone.printOutput(html);
        if (output) {
          phone.disk.set(filePath, output);
          phone.printing?.({filePath, numberOfPages: '1'});
        }
        phone.printing = null;
      }, 5);
    }),
);

const mockShare = {
  open: jest.fn(async ({url, failOnCancel = true}) => {
    phone.sharedFile =
      url && phone.disk.get(decodeURIComponent(url.split('file://')[1]));
    const success = isIos() && phone.userShares;
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return success ? {success} : {success, dismissedAction: true};
  }),
};

const mockDocumentPicker = {
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: async () =>
    phone.document
      ? [{uri: 'content://drive/1', size: phone.document.length}]
      : Promise.reject({code: 'OPERATION_CANCELED'}),
  keepLocalCopy: async ({files: [{fileName}]}) => {
    const path = `${phone.root}/Caches/4F2A/${fileName}`;
    if (!phone.document) {
      return [{status: 'error', copyError: 'The file is gone'}];
    }
    phone.disk.set(path, phone.document);
    return [{status: 'success', localUri: encodeURI(`file://${path}`)}];
  },
};

const mockLocalize = {
  getLocales: () => phone.locales,
  getCountry: () => phone.country,
  getTimeZone: () => 'UTC',
};
const mockImagePicker = {launchImageLibrary: jest.fn(async () => phone.photo)};
const mockViewShot = {captureRef: jest.fn(async () => png('signature'))};

jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('expo-iap', () => mockStore);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: mockGeneratePdf}));
jest.mock('react-native-share', () => mockShare);
jest.mock('@react-native-documents/picker', () => mockDocumentPicker);
jest.mock('react-native-localize', () => mockLocalize);
jest.mock('react-native-image-picker', () => mockImagePicker);
jest.mock('react-native-view-shot', () => mockViewShot);
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('expo', () => ({registerRootComponent: jest.fn()}));
