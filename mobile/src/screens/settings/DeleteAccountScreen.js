import { useTranslation } from 'react-i18next';

import IdentityStep from './IdentityStep';
import SettingsSection from './SettingsSection';
import { deleteAccount, useProfile } from '../../api/accounts';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Stack from '../../components/Stack';
import useSignOutCleanup from '../../offline/useSignOutCleanup';
import { confirmAction, showToast } from '../../stores/overlays';
import { endSession } from '../../stores/session';

const CONSEQUENCES = [
  { name: 'now', icon: 'eye-off-outline', tone: 'danger' },
  { name: 'later', icon: 'trash-can-outline', tone: 'danger' },
  { name: 'subscription', icon: 'crown-outline', tone: 'warning' },
];

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { clearUserData } = useSignOutCleanup();
  const title = t('settings.deletion.title');

  async function submitDeletion(proof) {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(proof);
    await clearUserData();
    endSession();
    showToast(t('settings.deletion.done'));
  }

  return (
    <RecordLoader query={useProfile()} title={title}>
      {(profile) => (
        <IdentityStep
          title={title}
          profile={profile}
          submitLabel={title}
          submitVariant="danger"
          onSubmit={submitDeletion}
        >
          <Stack gap="xs">
            <SettingsSection>
              {CONSEQUENCES.map(({ name, icon, tone }) => (
                <ListRow
                  key={name}
                  isTall
                  icon={icon}
                  tone={tone}
                  title={t(`settings.deletion.${name}.title`)}
                  subtitle={t(`settings.deletion.${name}.hint`)}
                />
              ))}
            </SettingsSection>
            <Button
              variant="link"
              icon="tray-arrow-down"
              label={t('settings.deletion.exportFirst')}
              onPress={() => navigation.navigate('DataExport')}
            />
          </Stack>
        </IdentityStep>
      )}
    </RecordLoader>
  );
}
