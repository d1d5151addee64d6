import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useDevice} from '~context/device';
import {useReducedMotion} from '~context/motion';
import {useLaunch} from '~hooks/useLaunch';
import {useSession} from '~hooks/useSession';
import BackupScreen from '~screens/Backup/BackupScreen';
import RestoreScreen from '~screens/Backup/RestoreScreen';
import RestoredScreen from '~screens/Backup/RestoredScreen';
import UnopenedScreen from '~screens/Backup/UnopenedScreen';
import ClientFormScreen from '~screens/Clients/ClientFormScreen';
import ClientScreen from '~screens/Clients/ClientScreen';
import DocumentScreen from '~screens/Document/DocumentScreen';
import PreviewScreen from '~screens/Document/PreviewScreen';
import EditorScreen from '~screens/Editor/EditorScreen';
import PaywallScreen from '~screens/Paywall/PaywallScreen';
import PresetFormScreen from '~screens/Presets/PresetFormScreen';
import PresetsScreen from '~screens/Presets/PresetsScreen';
import BrandingScreen from '~screens/Settings/BrandingScreen';
import DefaultsScreen from '~screens/Settings/DefaultsScreen';
import NumberingScreen from '~screens/Settings/NumberingScreen';
import PaymentScreen from '~screens/Settings/PaymentScreen';
import ProfileScreen from '~screens/Settings/ProfileScreen';
import RegionScreen from '~screens/Settings/RegionScreen';
import RegisterScreen from '~screens/Settings/RegisterScreen';
import TaxScreen from '~screens/Settings/TaxScreen';
import SetupScreen from '~screens/Setup/SetupScreen';
import SignatureScreen from '~screens/Signature/SignatureScreen';
import {useColors} from '~theme';
import MainTabs from './MainTabs';

const {Navigator, Screen} = createNativeStackNavigator();
const byId = ({params}) => params.id;
// On iOS 26 the whole screen swipes back, which would steal the pad's strokes.
const PAD_OPTIONS = {presentation: 'fullScreenModal', gestureEnabled: false};

const homeScreen = ({phase, settings}) => {
  if (phase === 'unopened') {
    return <Screen name="Unopened" component={UnopenedScreen} />;
  }
  return settings ? (
    <Screen name="Tabs" component={MainTabs} />
  ) : (
    <Screen name="Setup" component={SetupScreen} />
  );
};

const AppStack = () => {
  useLaunch();
  const session = useSession();
  const {hideSplash} = useDevice();
  const {page} = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );

  // The system's splash screen stays up meanwhile.
  if (session.phase === 'opening') {
    return null;
  }
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={hideSplash}>
      <Navigator screenOptions={{headerShown: false, animation}}>
        {homeScreen(session)}
        <Screen name="Editor" component={EditorScreen} />
        <Screen name="Document" component={DocumentScreen} getId={byId} />
        <Screen
          name="Signature"
          component={SignatureScreen}
          options={PAD_OPTIONS}
        />
        <Screen name="Preview" component={PreviewScreen} />
        <Screen name="Client" component={ClientScreen} getId={byId} />
        <Screen name="ClientForm" component={ClientFormScreen} />
        <Screen name="Presets" component={PresetsScreen} />
        <Screen name="PresetForm" component={PresetFormScreen} />
        <Screen name="Paywall" component={PaywallScreen} />
        <Screen name="Profile" component={ProfileScreen} />
        <Screen name="Payment" component={PaymentScreen} />
        <Screen name="Branding" component={BrandingScreen} />
        <Screen name="Tax" component={TaxScreen} />
        <Screen name="Defaults" component={DefaultsScreen} />
        <Screen name="Numbering" component={NumberingScreen} />
        <Screen name="Register" component={RegisterScreen} />
        <Screen name="Region" component={RegionScreen} />
        <Screen name="Backup" component={BackupScreen} />
        <Screen name="Restore" component={RestoreScreen} />
        <Screen name="Restored" component={RestoredScreen} />
      </Navigator>
    </NavigationContainer>
  );
};

export default AppStack;
