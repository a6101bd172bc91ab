import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import SettingsSection from './SettingsSection';
import { useFeatureConfig } from '../../api/config';
import ListRow from '../../components/ListRow';
import { formatMobileNumber } from '../../utils/mobileNumbers';

/** A contact is read-only while the server cannot send it a code. */
export default function SignInSection({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasSms = true, hasMail = true } = useFeatureConfig().data ?? {};
  const phone = profile.phone && formatMobileNumber(profile.phone);

  return (
    <SettingsSection title={t('settings.signInSection')}>
      <ListRow
        isTall
        icon="email-outline"
        title={t('auth.email')}
        subtitle={profile.email ?? t(hasMail ? 'settings.addEmailHint' : 'settings.unavailable')}
        onPress={hasMail ? () => navigation.navigate('EmailForm') : undefined}
      />
      <ListRow
        isTall
        icon="cellphone"
        title={t('settings.phone')}
        subtitle={phone ?? t(hasSms ? 'settings.addPhoneHint' : 'settings.unavailable')}
        onPress={hasSms ? () => navigation.navigate('PhoneForm') : undefined}
      />
      {profile.hasPassword && (
        <ListRow
          isTall
          icon="lock-outline"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('PasswordForm')}
        />
      )}
    </SettingsSection>
  );
}
