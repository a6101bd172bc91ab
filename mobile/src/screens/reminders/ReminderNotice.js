import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../api/accounts';
import Banner from '../../components/Banner';
import PermissionNotice from '../../components/PermissionNotice';

/** Says why no reminder will fire, and how to change that. Empty when reminders work. */
export default function ReminderNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMuted = useProfile().data?.notifiesReminders === false;
  if (!isMuted) return <PermissionNotice name="notifications" />;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('reminders.muted')}
      action={{ label: t('reminders.unmute'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}
