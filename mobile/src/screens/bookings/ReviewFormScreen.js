import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import StarInput from './StarInput';
import { useBooking, useReviewBooking } from '../../api/bookings';
import Card from '../../components/Card';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';

const MAX_COMMENT_LENGTH = 500;
const schema = z.object({ stars: z.number(), comment: z.string().trim() });

/** Params: `bookingId`, and the `stars` that the rider tapped in the prompt. */
export default function ReviewFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { bookingId } = route.params;
  const booking = useBooking(bookingId).data;
  const reviewBooking = useReviewBooking(bookingId);
  const form = useZodForm(schema, { stars: route.params.stars, comment: '' });
  const { stars, comment } = useWatch({ control: form.control });

  async function submitReview(values) {
    await reviewBooking.mutateAsync(values);
    haptics.playSuccess();
    showToast(t('bookings.reviewSent'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('bookings.rate')}
      subtitle={booking?.partner.name}
      form={form}
      submitLabel={t('bookings.sendReview')}
      onSubmit={submitReview}
    >
      <Card>
        <Text isCentered tone="neutral">
          {booking?.serviceName}
        </Text>
        <StarInput value={stars} onChange={(value) => form.setValue('stars', value)} />
        <Text isCentered variant="subtitle">
          {t(`bookings.starLabels.${stars}`)}
        </Text>
      </Card>
      <TextField
        multiline
        name="comment"
        label={t('bookings.comment')}
        placeholder={t('bookings.commentPlaceholder')}
        hint={t('bookings.commentHint', { length: comment.length, maxLength: MAX_COMMENT_LENGTH })}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </FormScreen>
  );
}
