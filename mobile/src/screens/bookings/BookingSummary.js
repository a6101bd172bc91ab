import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Plate from '../../components/Plate';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { formatBookingBike, formatBookingSlot, getServiceIcon } from '../../utils/bookings';
import { formatKm, formatMoney } from '../../utils/numbers';
import { formatDuration } from '../../utils/slotTimes';

/** The service and bike of a booking. `children` is one more row. */
export default function BookingSummary({ booking, children }) {
  const { bike, finalKm } = booking;
  return (
    <Card>
      <ListRow
        icon={getServiceIcon(booking)}
        title={booking.serviceName}
        subtitle={joinDetails(formatBookingSlot(booking), formatDuration(booking.durationMin))}
        trailing={
          <Text variant="heading">{formatMoney(booking.finalPriceBRL ?? booking.priceBRL)}</Text>
        }
      />
      <Divider />
      <ListRow
        icon="motorbike"
        title={formatBookingBike(booking)}
        subtitle={finalKm !== null && formatKm(finalKm)}
        trailing={
          bike?.plate && (
            <Stack>
              <Plate plate={bike.plate} />
            </Stack>
          )
        }
      />
      {children && <Divider />}
      {children}
    </Card>
  );
}
