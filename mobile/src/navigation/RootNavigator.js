import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { getLastConsoleRoute, recordLastMode } from '../stores/lastMode';
import { useSession } from '../stores/session';
import { useTheme } from '../theme';
import accountScreens from './accountScreens';
import authScreens from './authScreens';
import bookingScreens from './bookingScreens';
import communityScreens from './communityScreens';
import costScreens from './costScreens';
import garageScreens from './garageScreens';
import identityScreens from './identityScreens';
import navigationRef from './navigationRef';
import notificationScreens from './notificationScreens';
import offlineScreens from './offlineScreens';
import partnerScreens from './partnerScreens';
import passportScreens from './passportScreens';
import reminderScreens from './reminderScreens';
import RiderTabs from './RiderTabs';
import SignedInServices from './SignedInServices';
import travelScreens from './travelScreens';

const Stack = createNativeStackNavigator();

const SIGNED_IN_SCREENS = {
  Tabs: RiderTabs,
  ...garageScreens,
  ...accountScreens,
  ...offlineScreens,
  ...partnerScreens,
  ...bookingScreens,
  ...identityScreens,
  ...notificationScreens,
  ...passportScreens,
  ...communityScreens,
  ...travelScreens,
  ...costScreens,
  ...reminderScreens,
};

/** Reopens the console that the user last had open, or sign-in after an expired session. */
function buildInitialState(userId, isExpired) {
  if (isExpired) return { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };
  const consoleRoute = userId && getLastConsoleRoute(userId);
  return consoleRoute ? { routes: [{ name: 'Tabs' }, { name: consoleRoute }] } : undefined;
}

export default function RootNavigator() {
  const { colors, scheme } = useTheme();
  const userId = useSession((session) => session.userId);
  const isExpired = useSession((session) => session.isExpired);
  const screens = userId ? SIGNED_IN_SCREENS : authScreens;
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={navigationTheme}
      initialState={buildInitialState(userId, isExpired)}
      onStateChange={(state) => userId && recordLastMode(userId, state.routes)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {userId && <SignedInServices />}
    </NavigationContainer>
  );
}
