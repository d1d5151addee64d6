// The phone, as App sees it. docs/architecture.md describes each member.
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {captureRef} from 'react-native-view-shot';
import appConfig from '../../app.json';
import {createBilling} from './billing';
import DatePicker from './DatePicker';
import {files} from './files';
import {readLocale} from './locale';
import PdfViewer from './PdfViewer';
import {pickFile} from './pickFile';
import {pickLogo} from './pickLogo';
import {printer} from './printer';
import {share} from './share';
import {sql} from './sql';

export default {
  version: appConfig.expo.version,
  clock: {now: () => new Date()},
  sql,
  files,
  printer,
  billing: createBilling(),
  share,
  pickLogo,
  pickFile,
  readLocale,
  capture: view => captureRef(view, {format: 'png', result: 'base64'}),
  hideSplash: () => BootSplash.hide({fade: true}),
  openLink: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  DatePicker,
  PdfViewer,
};
