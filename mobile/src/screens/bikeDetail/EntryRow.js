import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PendingBadge from '../../components/PendingBadge';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { formatDate } from '../../utils/dates';
import { formatEntryTypes, MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm, formatMoney } from '../../utils/numbers';
import VerifiedBadge from '../maintenance/VerifiedBadge';

export default function EntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attachmentCount = entry.attachments.length;
  return (
    <Card
      onPress={() =>
        navigation.navigate('EntryDetail', { bikeId: entry.bikeId, entryId: entry.id })
      }
    >
      <ListRow
        icon={MAINTENANCE_ICONS[entry.type]}
        title={formatEntryTypes(entry)}
        subtitle={joinDetails(formatDate(entry.date), formatKm(entry.km))}
        trailing={
          <Stack gap="none" style={styles.trailing}>
            {entry.costBRL && <Text variant="bodyStrong">{formatMoney(entry.costBRL)}</Text>}
            {attachmentCount > 0 && (
              <Text variant="caption" tone="neutral">
                {t('maintenance.attachmentCount', { count: attachmentCount })}
              </Text>
            )}
          </Stack>
        }
      />
      {entry.isVerified && <VerifiedBadge />}
      {entry.queuedItem && <PendingBadge item={entry.queuedItem} />}
    </Card>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '45%', alignItems: 'flex-end' } });
