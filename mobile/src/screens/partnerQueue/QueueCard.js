import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import StatusButtons from './StatusButtons';
import Card from '../../components/Card';
import Plate from '../../components/Plate';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { formatBookingBike, isBookingOpen } from '../../utils/bookings';
import { formatDay, formatTime } from '../../utils/slotTimes';
import StatusBadge from '../bookings/StatusBadge';

/** Shows the date of the slot unless it is `listDate`. */
export default function QueueCard({ booking, listDate, today }) {
  const navigation = useNavigation();
  const time = formatTime(booking.slotStart, booking.utcOffsetMin);
  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('QueueBooking', { bookingId: booking.id })}
      >
        <Row wraps gap="xs" justify="space-between">
          <Text variant="heading">
            {booking.date === listDate ? time : `${formatDay(booking.date, today)}, ${time}`}
          </Text>
          <StatusBadge status={booking.status} />
        </Row>
        <Row>
          <Stack grows gap="none">
            <Text variant="bodyStrong">{booking.serviceName}</Text>
            <Text variant="caption" tone="neutral">
              {joinDetails(booking.riderName, formatBookingBike(booking))}
            </Text>
          </Stack>
          {booking.bike?.plate && <Plate plate={booking.bike.plate} />}
        </Row>
      </Touchable>
      {/* The key resets the pending state when the list recycles this card. */}
      {isBookingOpen(booking) && <StatusButtons key={booking.id} isCompact booking={booking} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
