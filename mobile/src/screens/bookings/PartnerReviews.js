import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import PartnerReviewCard from './PartnerReviewCard';
import { usePartnerReviews } from '../../api/bookings';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';

const PREVIEW_COUNT = 3;

/** The section of a partner's page with its latest reviews, heading included. */
export default function PartnerReviews({ partnerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      <SectionHeading title={t('bookings.reviews')} />
      <QueryView query={usePartnerReviews(partnerId)} skeletonHeights={[110, 110]}>
        {(reviews) => (
          <>
            {reviews.length === 0 && (
              <Card>
                <ListRow
                  icon="star-outline"
                  title={t('bookings.noReviewsTitle')}
                  subtitle={t('bookings.noReviewsMessage')}
                />
              </Card>
            )}
            {reviews.slice(0, PREVIEW_COUNT).map((review) => (
              <PartnerReviewCard key={review.id} review={review} />
            ))}
            {reviews.length > PREVIEW_COUNT && (
              <Button
                variant="link"
                label={t('bookings.allReviews')}
                onPress={() => navigation.navigate('ReviewList', { partnerId })}
              />
            )}
          </>
        )}
      </QueryView>
    </Stack>
  );
}
