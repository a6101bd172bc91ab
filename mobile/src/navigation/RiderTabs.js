import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';
import CommunityScreen from '../screens/community/CommunityScreen';
import GarageScreen from '../screens/garage/GarageScreen';
import WorkshopsScreen from '../screens/partners/WorkshopsScreen';
import PassportScreen from '../screens/passport/PassportScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Garage', icon: 'motorbike', component: GarageScreen },
  { name: 'Workshops', icon: 'wrench-outline', component: WorkshopsScreen },
  { name: 'IdentityQr', icon: 'qrcode', isRaised: true },
  { name: 'Community', icon: 'account-group-outline', component: CommunityScreen },
  { name: 'Passport', icon: 'passport', component: PassportScreen },
];

export default function RiderTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar tabs={TABS} activeName={state.routeNames[state.index]} navigation={navigation} />
      )}
    >
      {TABS.filter((tab) => tab.component).map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
