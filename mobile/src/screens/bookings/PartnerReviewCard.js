import { useTranslation } from 'react-i18next';

import ReviewCard from './ReviewCard';
import IconButton from '../../components/IconButton';
import useReportContent from '../moderation/useReportContent';

/** A review in a partner's list, which any other user can report. */
export default function PartnerReviewCard({ review }) {
  const { t } = useTranslation();
  const report = useReportContent();
  const authorName = review.authorName ?? t('bookings.removedRider');
  return (
    <ReviewCard
      review={review}
      title={review.isOwn ? t('bookings.yourReview') : authorName}
      trailing={
        !review.isOwn && (
          <IconButton
            isPlain
            icon="flag-outline"
            tone="neutral"
            label={t('bookings.reportReview', { name: authorName })}
            onPress={() => report({ targetType: 'review', targetId: review.id })}
          />
        )
      }
    />
  );
}
