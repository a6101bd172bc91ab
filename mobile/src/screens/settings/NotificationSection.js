import { useTranslation } from 'react-i18next';

import SettingsSection from './SettingsSection';
import { useUpdateProfile } from '../../api/accounts';
import PermissionNotice from '../../components/PermissionNotice';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';

const ICONS_BY_PREFERENCE = {
  notifiesBookings: 'calendar-check-outline',
  notifiesReminders: 'bell-ring-outline',
  notifiesClubs: 'account-group-outline',
};

export default function NotificationSection({ profile }) {
  const { t } = useTranslation();
  return (
    <SettingsSection
      title={t('settings.notificationSection')}
      notice={<PermissionNotice name="notifications" />}
    >
      {Object.keys(ICONS_BY_PREFERENCE).map((name) => (
        <PreferenceRow key={name} name={name} savedValue={profile[name]} />
      ))}
    </SettingsSection>
  );
}

/** Shows the new value while it is being saved, and the saved one again after a failure. */
function PreferenceRow({ name, savedValue }) {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const save = useAction((value) => update.mutateAsync({ [name]: value }));
  return (
    <SwitchRow
      isTall
      icon={ICONS_BY_PREFERENCE[name]}
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.hint`)}
      value={update.isPending ? update.variables[name] : savedValue}
      onChange={save.run}
    />
  );
}
