import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMoveBooking } from '../../api/partnerQueue';
import Button from '../../components/Button';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { confirmAction } from '../../stores/overlays';
import { formatBookingSlot } from '../../utils/bookings';
import { getPartnerDate } from '../../utils/slotTimes';
import useNow from '../bookings/useNow';

const NEXT_STATUSES = {
  requested: 'confirmed',
  confirmed: 'in_progress',
  in_progress: 'ready',
  ready: 'completed',
};

/** The next step of an open booking, and its alternative: decline or no-show. */
export default function StatusButtons({ booking, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const now = useNow();
  const moveBooking = useMoveBooking(booking.id);
  const move = useAction(async (status) => {
    await moveBooking.mutateAsync(status);
    haptics.playSuccess();
  });
  const nextStatus = NEXT_STATUSES[booking.status];
  const isRequest = booking.status === 'requested';
  const isEarlyStart =
    booking.status === 'confirmed' && booking.date > getPartnerDate(now, booking.utcOffsetMin);
  const canMarkNoShow =
    booking.status === 'confirmed' &&
    now >= Date.parse(booking.slotStart) &&
    now <= Date.parse(booking.noShowDeadline);

  function advanceBooking() {
    if (nextStatus === 'completed') navigation.navigate('CompletionForm', { booking });
    else if (isEarlyStart) confirmEarlyStart();
    else move.run(nextStatus);
  }

  // "Start" replaces "Confirm" in the same position, and a started booking cannot be canceled.
  async function confirmEarlyStart() {
    const isConfirmed = await confirmAction({
      title: t('partnerQueue.earlyStartTitle'),
      message: t('partnerQueue.earlyStartMessage', { slot: formatBookingSlot(booking) }),
      confirmLabel: t('partnerQueue.confirmEarlyStart'),
    });
    if (isConfirmed) await move.run('in_progress');
  }

  async function confirmNoShow() {
    const isConfirmed = await confirmAction({
      title: t('partnerQueue.noShowTitle'),
      message: t('partnerQueue.noShowMessage'),
      confirmLabel: t('partnerQueue.confirmNoShow'),
      isDestructive: true,
    });
    if (isConfirmed) await move.run('no_show');
  }

  const secondaryProps = { grows: true, isCompact, variant: 'outline', isDisabled: move.isRunning };
  return (
    <Row wraps gap="sm" align="stretch">
      {isRequest && (
        <Button
          {...secondaryProps}
          label={t('partnerQueue.decline')}
          onPress={() => navigation.navigate('DeclineForm', { booking })}
        />
      )}
      {canMarkNoShow && (
        <Button {...secondaryProps} label={t('partnerQueue.noShow')} onPress={confirmNoShow} />
      )}
      <Button
        grows
        isCompact={isCompact}
        variant={isRequest ? 'primary' : 'strong'}
        label={t(`partnerQueue.moveTo.${nextStatus}`)}
        isLoading={move.isRunning}
        onPress={advanceBooking}
      />
    </Row>
  );
}
