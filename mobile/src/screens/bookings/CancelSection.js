import { useTranslation } from 'react-i18next';

import useNow from './useNow';
import { useCancelBooking } from '../../api/bookings';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { confirmAction, showToast } from '../../stores/overlays';
import { formatBookingSlot } from '../../utils/bookings';
import { formatDayAndTime } from '../../utils/slotTimes';

/** The cancel button of an upcoming booking, or why it is gone. */
export default function CancelSection({ booking }) {
  const { t } = useTranslation();
  const now = useNow();
  const cancelBooking = useCancelBooking(booking.id);
  const confirmCancellation = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('bookings.cancelTitle'),
      message: t('bookings.cancelMessage', { slot: formatBookingSlot(booking) }),
      confirmLabel: t('bookings.confirmCancel'),
      cancelLabel: t('bookings.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelBooking.mutateAsync();
    showToast(t('bookings.canceled'));
  });

  if (now > Date.parse(booking.cancelDeadline)) {
    return (
      <Text isCentered variant="caption" tone="neutral">
        {t('errors.cancel_cutoff')}
      </Text>
    );
  }
  return (
    <Stack gap="none">
      <Button
        variant="link"
        label={t('bookings.cancel')}
        isLoading={cancelBooking.isPending}
        onPress={confirmCancellation.run}
      />
      <Text isCentered variant="caption" tone="neutral">
        {t('bookings.cancelDeadline', {
          deadline: formatDayAndTime(booking.cancelDeadline, booking.utcOffsetMin),
        })}
      </Text>
    </Stack>
  );
}
