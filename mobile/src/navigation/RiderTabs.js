import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';
import GarageScreen from '../screens/garage/GarageScreen';

const Tab = createBottomTabNavigator();

const TABS = [{ name: 'Garage', icon: 'motorbike', component: GarageScreen }];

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
