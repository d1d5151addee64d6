// The real index.js on the mocked libraries: the phone's wiring, not the preview's.
import './libraries';
import {renderAsync, screen} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';
import BootSplash from 'react-native-bootsplash';
import Share from 'react-native-share';
import '../../index';
import {createDisk} from '../standIns/files';
import {png, textOf} from '../support/business';
import {drawStroke, fill, pause, sees, tap, until} from '../support/screens';
import {newPhone, phone, SYSTEMS} from './libraries/phone';

const [[Root]] = registerRootComponent.mock.calls;

const sharedPdf = async () => {
  phone.sharedFile = null;
  await sees('Share PDF');
  await pause(350);
  await tap('Share PDF');
  await until(() => expect(phone.sharedFile).not.toBeNull());
  await pause(0);
  return Buffer.from(phone.sharedFile).toString();
};

const moveContainer = () => {
  const {disk, root} = phone;
  phone.root = '/containers/after the update';
  phone.disk = createDisk(
    disk.paths().map(path => [path.replace(root, phone.root), disk.get(path)]),
  );
};

test.each(SYSTEMS)(
  'on %s a quote is made, signed and shared, and outlasts a moved container',
  async system => {
    newPhone(system);
    phone.photo = {assets: [{base64: png('logo')}]};
    await renderAsync(<Root />);
    await fill('Business name', 'Finch Electrical');
    await fill('Tax rate (Sales tax)', '15');
    await tap('Add logo');
    await tap('Save and start');
    await tap('New quote');
    await fill('Client', 'Dana Okafor');
    await tap('Add line');
    await fill('Description', 'Call-out');
    await fill('Unit price', '100');
    await tap('Add');
    await tap('Save and sign');
    await tap('Sign as Dana Okafor');
    await drawStroke();
    await tap('Accept');

    const pdf = await sharedPdf();
    expect(textOf(pdf)).toMatch(
      /QT-0001.*Status Signed.*Total \$115.00 Dana Okafor Accepted/,
    );
    expect(
      [png('logo'), png('signature')].filter(image => pdf.includes(image)),
    ).toHaveLength(2);
    expect(Share.open.mock.lastCall[0].url).toMatch(
      /\/QT-0001%20Finch%20Electrical\.pdf$/,
    );
    expect(BootSplash.hide).toHaveBeenCalled();

    await screen.unmountAsync();
    await pause(0);
    moveContainer();
    await renderAsync(<Root />);
    await tap(/QT-0001/);
    expect(await sharedPdf()).toBe(pdf);
  },
);
