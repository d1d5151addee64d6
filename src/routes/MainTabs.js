import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ClientsScreen from '~screens/Clients/ClientsScreen';
import DashboardScreen from '~screens/Dashboard/DashboardScreen';
import DocumentsScreen from '~screens/Documents/DocumentsScreen';
import SettingsScreen from '~screens/Settings/SettingsScreen';
import TabStrip from './TabStrip';

const {Navigator, Screen} = createBottomTabNavigator();
const OPTIONS = {headerShown: false};
const renderTabStrip = props => <TabStrip {...props} />;

const MainTabs = () => (
  <Navigator screenOptions={OPTIONS} tabBar={renderTabStrip}>
    <Screen name="Dashboard" component={DashboardScreen} />
    <Screen name="Documents" component={DocumentsScreen} />
    <Screen name="Clients" component={ClientsScreen} />
    <Screen name="Settings" component={SettingsScreen} />
  </Navigator>
);

export default MainTabs;
