import { StackActions } from '@react-navigation/native';

const TAB_NAMES = ['Garage', 'Workshops', 'Community', 'Passport'];

export default function openNotificationTarget(navigation, { screen, screenParams }) {
  if (TAB_NAMES.includes(screen)) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params: screenParams }));
  } else {
    navigation.navigate(screen, screenParams);
  }
}
