import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AccountScreen from '../screens/account/AccountScreen.jsx';
import AlarmsScreen from '../screens/alarms/AlarmsScreen.jsx';
import CharitiesScreen from '../screens/charities/CharitiesScreen.jsx';
import MorningsScreen from '../screens/mornings/MorningsScreen.jsx';
import TabBar from './TabBar.jsx';
import { useAccountLink } from './useAccountLink.js';
import { useReceiptRequest } from './useReceiptRequest.js';

const Tabs = createBottomTabNavigator();

export default function TabRoutes() {
  useAccountLink();
  useReceiptRequest();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Alarms" component={AlarmsScreen} />
      <Tabs.Screen name="Mornings" component={MorningsScreen} />
      <Tabs.Screen name="Charities" component={CharitiesScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
