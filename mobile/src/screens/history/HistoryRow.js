import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { canReviewBooking, getServiceIcon } from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import { formatEntryTypes, MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm, formatMoney } from '../../utils/numbers';
import StatusBadge from '../bookings/StatusBadge';

/** `item` is a {@link import('../../api/schema').HistoryItem}; `bikeName` is optional. */
export default function HistoryRow({ item, bikeName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, booking } = item;
  const cost = entry ? entry.costBRL : booking.finalPriceBRL;
  const km = entry ? entry.km : booking.finalKm;
  const doneBy = booking?.partner.name ?? entry.workshopName ?? t('maintenance.self');

  function openItem() {
    if (booking) navigation.navigate('BookingDetail', { bookingId: booking.id });
    else navigation.navigate('EntryDetail', { bikeId: entry.bikeId, entryId: entry.id });
  }

  return (
    <Card onPress={openItem}>
      <ListRow
        icon={booking ? getServiceIcon(booking) : MAINTENANCE_ICONS[entry.type]}
        title={booking ? booking.serviceName : formatEntryTypes(entry)}
        subtitle={joinDetails(formatDate(item.date), km !== null && formatKm(km))}
        trailing={cost && <Text variant="bodyStrong">{formatMoney(cost)}</Text>}
      />
      <Divider />
      <Row wraps gap="sm" justify="space-between">
        <Text variant="caption" tone="neutral" style={styles.details}>
          {joinDetails(doneBy, bikeName)}
        </Text>
        {booking && (
          <Row wraps gap="xs" style={styles.details}>
            {entry?.isVerified ? (
              <Badge icon="check-decagram" tone="success" label={t('bookings.verified')} />
            ) : (
              <StatusBadge status={booking.status} />
            )}
            {canReviewBooking(booking) && (
              <Badge icon="star-outline" tone="accent" label={t('bookings.rate')} />
            )}
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
