// The state behind the mocked libraries, which a test sets and reads back.
import {Platform} from 'react-native';
import {createDisk} from '../../standIns/files';

export const SYSTEMS = ['ios', 'android'];

export const phone = {};

export const isIos = () => Platform.OS === 'ios';

export const newPhone = system => {
  Platform.OS = system;
  Object.assign(phone, {
    root: '/containers/first install',
    disk: createDisk(),
    locales: [{languageCode: 'en', languageTag: 'en-US'}],
    country: 'US',
    finalised: [],
    printing: null,
    printOutput: html => Buffer.from(`%PDF ${html}`),
    userShares: true,
    photo: {didCancel: true},
    document: null,
    store: {isOnline: true, price: '29,99 €', purchases: [], user: 'buys'},
  });
};
