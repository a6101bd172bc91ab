import * as SplashScreen from 'expo-splash-screen';

export default {
  keepVisible: () => SplashScreen.preventAutoHideAsync(),
  hide: () => SplashScreen.hide(),
};
