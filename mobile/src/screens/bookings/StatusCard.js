import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import BikeIllustration from '../../components/BikeIllustration';
import DarkCard from '../../components/DarkCard';
import RadialGlow from '../../components/RadialGlow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import i18n from '../../i18n';
import useIsLive from '../../realtime/useIsLive';
import { SPOTLIGHT } from '../../theme/colors';
import { formatBookingSlot, isBookingOpen } from '../../utils/bookings';
import { formatDayAndTime, MINUTE_MS } from '../../utils/slotTimes';

function describeStatus(booking) {
  const { status, statusHistory, durationMin, utcOffsetMin } = booking;
  if (status === 'canceled') return i18n.t(`bookings.cancelCauses.${booking.cancelCause}`);
  if (status === 'in_progress') {
    const expectedEnd = Date.parse(statusHistory.at(-1).at) + durationMin * MINUTE_MS;
    return i18n.t('bookings.expectedEnd', { time: formatDayAndTime(expectedEnd, utcOffsetMin) });
  }
  return i18n.t(`bookings.statusHints.${status}`, { slot: formatBookingSlot(booking) });
}

/** The current status of a rider's booking, and whether it is updating live. */
export default function StatusCard({ booking }) {
  const { t } = useTranslation();
  const isLive = useIsLive();
  return (
    <DarkCard>
      <Row gap="sm">
        <Stack grows gap="xs" aria-live="polite" style={styles.text}>
          {isBookingOpen(booking) && (
            <Badge
              icon={isLive ? 'record' : 'sync'}
              tone={isLive ? 'warning' : 'neutral'}
              label={t(isLive ? 'bookings.live' : 'bookings.reconnecting')}
            />
          )}
          <Text variant="subtitle" role="heading">
            {t(`bookings.statuses.${booking.status}`)}
          </Text>
          <Text variant="caption" tone="neutral">
            {describeStatus(booking)}
          </Text>
        </Stack>
        <View style={styles.picture}>
          <RadialGlow color={SPOTLIGHT} />
          <BikeIllustration bodyStyle={booking.bike?.bodyStyle} colour={booking.bike?.colour} />
        </View>
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'flex-start' },
  picture: { width: '44%' },
});
