import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCompleteBooking } from '../../api/partnerQueue';
import Banner from '../../components/Banner';
import FormScreen from '../../components/form/FormScreen';
import KmField from '../../components/form/KmField';
import MoneyField from '../../components/form/MoneyField';
import Row from '../../components/Row';
import useAdapters from '../../hooks/useAdapters';
import useZodForm from '../../hooks/useZodForm';
import { translateError } from '../../i18n/translateError';
import { confirmAction, showToast } from '../../stores/overlays';
import { kmField, moneyField } from '../../utils/fieldSchemas';
import { formatKm, formatNumber } from '../../utils/numbers';
import BookingSummary from '../bookings/BookingSummary';

const schema = z.object({ finalPriceBRL: moneyField, km: kmField });
const KM_ERROR_FIELDS = { km_lower_than_entry: 'km', km_higher_than_entry: 'km' };
// Riders seldom update their km, so only a larger increase than this suggests an extra digit.
const MAX_PLAUSIBLE_KM_INCREASE = 20_000;

/** Params: `booking`. */
export default function CompletionFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { booking } = route.params;
  const { bike } = booking;
  const form = useZodForm(schema, { finalPriceBRL: formatNumber(booking.priceBRL, 2), km: '' });
  const completeBooking = useCompleteBooking(booking.id);
  const lastKmHint = bike && t('partnerQueue.lastKm', { km: formatKm(bike.currentKm) });

  async function confirmKm(km) {
    if (!bike || km - bike.currentKm <= MAX_PLAUSIBLE_KM_INCREASE) return true;
    return confirmAction({
      title: t('maintenance.kmJumpTitle', { km: formatKm(km) }),
      message: lastKmHint,
      confirmLabel: t('maintenance.kmIsRight'),
      cancelLabel: t('maintenance.correctKm'),
    });
  }

  function confirmWithoutEntry(error) {
    return confirmAction({
      title: translateError(error),
      message: t('partnerQueue.kmConflict', { km: formatKm(error.params.km) }),
      confirmLabel: t('partnerQueue.completeWithoutEntry'),
      cancelLabel: t('maintenance.correctKm'),
    });
  }

  async function submitCompletion(values) {
    if (!(await confirmKm(values.km))) return;
    try {
      await completeBooking.mutateAsync(values);
    } catch (error) {
      if (!KM_ERROR_FIELDS[error.code] || !(await confirmWithoutEntry(error))) throw error;
      await completeBooking.mutateAsync({ ...values, writesEntry: false });
    }
    haptics.playSuccess();
    showToast(t('partnerQueue.completed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('partnerQueue.moveTo.completed')}
      subtitle={booking.riderName}
      form={form}
      errorFields={KM_ERROR_FIELDS}
      submitLabel={t('partnerQueue.complete')}
      onSubmit={submitCompletion}
    >
      <BookingSummary booking={booking} />
      <Row wraps align="flex-start">
        <MoneyField
          grows
          name="finalPriceBRL"
          label={t('partnerQueue.finalPrice')}
          nextField="km"
        />
        <KmField grows autoFocus name="km" label={t('maintenance.odometer')} hint={lastKmHint} />
      </Row>
      {booking.maintenanceTypes.length > 0 && (
        <Banner
          icon="check-decagram-outline"
          tone="success"
          message={t('partnerQueue.entryHint')}
        />
      )}
    </FormScreen>
  );
}
