import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import Text from '../../components/Text';
import { formatBookingCode, formatBookingSlot } from '../../utils/bookings';
import StatusBadge from '../bookings/StatusBadge';

export default function ScannedBookings({ bookings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('identity.result.bookings')} />
      {bookings.length === 0 && (
        <Card>
          <ListRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={t('identity.result.noBookings')}
            subtitle={t('identity.result.noBookingsHint')}
          />
        </Card>
      )}
      {bookings.map((booking) => (
        <Card
          key={booking.id}
          onPress={() => navigation.navigate('QueueBooking', { bookingId: booking.id })}
        >
          <Row wraps gap="xs" justify="space-between">
            <Text variant="heading">{formatBookingSlot(booking)}</Text>
            <StatusBadge status={booking.status} />
          </Row>
          <ListRow
            title={booking.serviceName}
            subtitle={t('identity.result.bookingCode', { code: formatBookingCode(booking.code) })}
            trailing={<Icon name="chevron-right" tone="neutral" />}
          />
        </Card>
      ))}
    </>
  );
}
