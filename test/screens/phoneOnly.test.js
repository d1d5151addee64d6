// Behaviour that a browser cannot show: the back button, the app's state, a crash.
import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, BackHandler, Platform} from 'react-native';
import {newId} from '~domain/ids';
import {saveClient} from '~services/clients';
import {openBusiness} from '../support/business';
import {renderApp} from '../support/renderApp';
import {fill, pause, sees, tap, touchPad} from '../support/screens';

const listenTo = emitter => {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return event =>
    act(async () => [...listeners].forEach(listener => listener(event)));
};

const pressBack = listenTo(BackHandler);
const changeAppState = listenTo(AppState);

let business;
beforeEach(async () => {
  Platform.OS = 'android';
  business = await openBusiness();
});

test('Android’s back button asks before it drops changes', async () => {
  await renderApp(business);
  await tap('New quote');
  await fill('Client', 'Dana');
  await pressBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Dana');
  await pressBack();
  await tap('Discard');
  await sees('No quotes yet');
  expect(screen.queryByText(/Unsaved quote/)).toBeNull();
});

test('a call in the middle of a quote keeps the work at once', async () => {
  await renderApp(business);
  await tap('New quote');
  await fill('Client', 'Dana');
  const kept = [];
  business.state.around = (_, [text, params], proceed) => {
    kept.push(text.includes('INTO unsavedWork') && params[1]);
    return proceed();
  };
  await changeAppState('background');
  expect(kept).toContainEqual(expect.stringContaining('"clientName":"Dana"'));
});

test('on return the language follows the phone, and the saved currency does not', async () => {
  await renderApp(business);
  business.state.locale = {languageTags: ['de-DE'], country: 'DE'};
  await changeAppState('active');
  await sees('Noch keine Angebote');
  expect(screen.getAllByText('$0.00')).toHaveLength(2);
});

test('on return a purchase or a refund takes effect, and so does a new day', async () => {
  await business.issued({type: 'invoice'});
  await renderApp(business);
  await sees('0 of 20 quotes');
  business.state.store.owned = true;
  business.state.now = new Date('2027-03-01T08:00');
  await changeAppState('active');
  await sees('Overdue');
  await sees('Some changes have gone 30 days without a backup.');
  expect(screen.queryByText('0 of 20 quotes')).toBeNull();
  business.state.store.owned = false;
  await changeAppState('active');
  await sees('0 of 20 quotes');
});

test('a field’s error and a saved state are announced', async () => {
  await renderApp(business);
  await tap('Clients', 'tab');
  await tap('New client');
  await tap('Save');
  await fill('Name', 'Dana');
  await tap('Save');
  await sees('Saved');
  expect(
    AccessibilityInfo.announceForAccessibility.mock.calls.slice(-2),
  ).toEqual([['Fill this in'], ['Saved']]);
});

test('a client is called or emailed in one tap, and denied photo access leads to settings', async () => {
  const opened = [];
  await saveClient(business.app, {
    id: newId(),
    name: 'Dana',
    phone: '555 0117',
    email: 'd@x.example',
  });
  await renderApp(business, {
    openLink: async url => opened.push(url),
    openSettings: async () => opened.push('settings'),
    pickLogo: () => Promise.reject({code: 'photoAccessDenied'}),
  });
  await tap('Clients', 'tab');
  for (const name of [/Dana/, 'Call', 'Email', 'Back']) {
    await tap(name);
  }
  await tap('Settings', 'tab');
  for (const name of [/Business profile/, 'Add logo', 'Open settings']) {
    await tap(name);
  }
  expect(opened).toEqual(['tel:5550117', 'mailto:d@x.example', 'settings']);
});

test('a tap on the pad is a dot, and counts as a stroke', async () => {
  await business.issued();
  await renderApp(business);
  await tap(/QT-0001/);
  await sees('Capture signature');
  await pause(350);
  await tap('Capture signature');
  await tap('Sign as Dana Okafor');
  await touchPad('onBegin', 20, 20);
  await touchPad('onFinalize');
  expect(screen.getByRole('button', {name: 'Accept'})).toBeEnabled();
});

test('Save, Convert and Mark paid, each tapped twice during a slow write, happen once', async () => {
  await business.signed();
  await renderApp(business);
  const twiceDuringWrite = async name => {
    let finishWrite;
    const slowness = new Promise(resolve => (finishWrite = resolve));
    business.state.around = (_, [text], proceed) =>
      text === 'COMMIT' ? slowness.then(proceed) : proceed();
    await sees(name);
    await pause(350);
    await tap(name);
    await tap(name);
    await act(async () => finishWrite());
  };
  await tap('New quote');
  await twiceDuringWrite('Save');
  await sees('Saved as QT-0002');
  await tap('Back');
  await tap(/QT-0001/);
  await sees('Convert to invoice');
  await pause(350);
  await tap('Convert to invoice');
  await twiceDuringWrite('Create invoice');
  await twiceDuringWrite('Mark paid');
  await sees('Marked as paid');
  await screen.unmountAsync();
  const rows = await (await business.relaunch()).list();
  expect(rows.map(row => `${row.number} ${row.status}`)).toEqual([
    'INV-0001 paid',
    'QT-0002 draft',
    'QT-0001 signed',
  ]);
});

test('a rendering error gets a recovery screen, and the app opens again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await business.issued();
  await renderApp(business, {
    PdfViewer: () => {
      throw new Error('Broken view');
    },
  });
  await tap(/QT-0001/);
  await tap('Preview PDF');
  await sees('Preview');
  const layout = {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 600}},
    persist: () => {},
  };
  await act(async () =>
    screen.root
      .findAll(({type, props}) => type === 'View' && props.onLayout)
      .at(-1)
      .props.onLayout(layout),
  );
  await tap('Reopen Quotebelt');
  expect(await sees('Recent')).toHaveLength(1);
  logged.mockRestore();
});
