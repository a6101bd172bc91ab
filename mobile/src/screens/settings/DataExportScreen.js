import { useTranslation } from 'react-i18next';

import SettingsSection from './SettingsSection';
import { downloadDataExport } from '../../api/accounts';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { showToast } from '../../stores/overlays';
import AuthIntro from '../auth/AuthIntro';

const ICONS_BY_CONTENT = {
  garage: 'motorbike',
  files: 'image-multiple-outline',
  activity: 'map-marker-path',
};

export default function DataExportScreen() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const exportAction = useAction(async () => {
    const uri = await downloadDataExport(sharing).catch(() => null);
    if (uri) await sharing.shareFile({ uri, mimeType: 'application/zip' });
    else showToast(t('settings.export.failed'), 'danger');
  });

  return (
    <Screen
      title={t('settings.export.title')}
      footer={
        <Button
          icon="tray-arrow-down"
          label={t(exportAction.isRunning ? 'settings.export.running' : 'settings.export.start')}
          isLoading={exportAction.isRunning}
          onPress={exportAction.run}
        />
      }
    >
      <AuthIntro title={t('settings.export.heading')} message={t('settings.export.message')} />
      <SettingsSection>
        {Object.entries(ICONS_BY_CONTENT).map(([name, icon]) => (
          <ListRow
            key={name}
            isTall
            icon={icon}
            title={t(`settings.export.${name}.title`)}
            subtitle={t(`settings.export.${name}.hint`)}
          />
        ))}
      </SettingsSection>
      <Banner tone="neutral" icon="shield-lock-outline" message={t('settings.export.warning')} />
    </Screen>
  );
}
