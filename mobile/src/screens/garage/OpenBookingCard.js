import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {
  formatBookingBike,
  formatBookingSlot,
  getServiceIcon,
  PROGRESS_STATUSES,
} from '../../utils/bookings';
import StatusBadge from '../bookings/StatusBadge';

export default function OpenBookingCard({ booking }) {
  const navigation = useNavigation();
  const stepNumber = PROGRESS_STATUSES.indexOf(booking.status) + 1;
  return (
    <Card onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <ListRow
        icon={getServiceIcon(booking)}
        title={booking.serviceName}
        subtitle={`${booking.partner.name}\n${formatBookingBike(booking)}`}
        trailing={<Icon name="chevron-right" tone="neutral" />}
      />
      <ProgressBar fraction={stepNumber / PROGRESS_STATUSES.length} />
      <Row wraps gap="xs" justify="space-between">
        <StatusBadge status={booking.status} />
        <Text variant="captionStrong">{formatBookingSlot(booking)}</Text>
      </Row>
    </Card>
  );
}
