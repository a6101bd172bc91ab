import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDeclineBooking } from '../../api/partnerQueue';
import ChipBar from '../../components/ChipBar';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { requiredText } from '../../utils/fieldSchemas';
import BookingSummary from '../bookings/BookingSummary';

const MAX_REASON_LENGTH = 300;
const COMMON_REASONS = ['full', 'parts', 'model', 'closed'];
const schema = z.object({ reason: requiredText });

/** Declines a request or cancels a confirmed booking. Params: `booking`. */
export default function DeclineFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { booking } = route.params;
  const form = useZodForm(schema, { reason: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const declineBooking = useDeclineBooking(booking.id);
  const title = t(booking.status === 'requested' ? 'partnerQueue.declineTitle' : 'bookings.cancel');
  const reasons = COMMON_REASONS.map((name) => t(`partnerQueue.reasons.${name}`));

  async function submitDecline(values) {
    await declineBooking.mutateAsync(values);
    showToast(t('partnerQueue.declined'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={booking.riderName}
      form={form}
      submitLabel={title}
      submitVariant="danger"
      onSubmit={submitDecline}
    >
      <BookingSummary booking={booking} />
      <ChipBar
        label={t('partnerQueue.commonReasons')}
        options={reasons.map((text) => ({ value: text, label: text }))}
        value={reason}
        onChange={(text) => form.setValue('reason', text, { shouldValidate: true })}
      />
      <TextField
        multiline
        name="reason"
        label={t('partnerQueue.reason')}
        hint={t('partnerQueue.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
    </FormScreen>
  );
}
