import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import buildFileName from './buildFileName';
import { downloadCsv } from '../../api/bikeExports';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { useTheme } from '../../theme';

/** `table` is "maintenance" or "fills". */
export default function CsvExportRow({ bike, table, icon }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useAdapters();
  const shareCsv = useAction(async () => {
    const name = buildFileName(table, bike, 'csv');
    const uri = await downloadCsv(sharing, { bikeId: bike.id, table, name });
    await sharing.shareFile({ uri, mimeType: 'text/csv' });
  });
  return (
    <ListRow
      icon={icon}
      title={t(`reports.csvTitles.${table}`)}
      subtitle={t('reports.csvHint')}
      disabled={shareCsv.isRunning}
      trailing={
        shareCsv.isRunning ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon name="tray-arrow-down" tone="neutral" />
        )
      }
      onPress={shareCsv.run}
    />
  );
}
