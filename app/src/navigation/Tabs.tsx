import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { can } from '@tillnote/core/roles';
import { useLedger } from '../context/ledgers';
import { AskScreen } from '../screens/ask/AskScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { guardScreen } from '../screens/launch/Trouble';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { role } = useLedger();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {can(role, 'seeTotals') && <Tab.Screen name="Reports" component={ReportsScreen} />}
      {can(role, 'ask') && <Tab.Screen name="Ask" component={AskScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
