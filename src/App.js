import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DeviceContext} from '~context/device';
import AppearanceProvider from '~providers/AppearanceProvider';
import CrashBoundary from '~providers/CrashBoundary';
import FeedbackProvider from '~providers/FeedbackProvider';
import LocaleProvider from '~providers/LocaleProvider';
import {createStore} from '~redux/store';
import AppStack from '~routes/AppStack';
import {createApp} from './createApp';

const App = ({device}) => {
  const [app] = useState(() => createApp(device));
  const [store] = useState(() => createStore(app));

  // Android can rebuild the screen and keep the process, so let the connection go.
  useEffect(
    () => () => {
      app.database.close();
    },
    [app],
  );

  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <I18nextProvider i18n={app.translator}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <LocaleProvider>
                <FeedbackProvider>
                  <CrashBoundary>
                    <AppStack />
                  </CrashBoundary>
                </FeedbackProvider>
              </LocaleProvider>
            </AppearanceProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </DeviceContext>
  );
};

export default App;
