import { useTranslation } from 'react-i18next';

import PartnerReviewCard from './PartnerReviewCard';
import { usePartnerReviews } from '../../api/bookings';
import { usePartner } from '../../api/partners';
import DarkCard from '../../components/DarkCard';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatNumber } from '../../utils/numbers';

/** Params: `partnerId`. */
export default function ReviewListScreen({ route }) {
  const { t } = useTranslation();
  const { partnerId } = route.params;
  const partner = usePartner(partnerId).data;
  return (
    <Screen isScrollable={false} title={t('bookings.reviews')} subtitle={partner?.name}>
      <QueryList
        query={usePartnerReviews(partnerId)}
        skeletonHeights={[110, 110, 110]}
        header={partner?.ratingCount > 0 ? <RatingCard partner={partner} /> : null}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('bookings.noReviewsTitle')}
            message={t('bookings.noReviewsMessage')}
          />
        }
        renderItem={({ item }) => <PartnerReviewCard review={item} />}
      />
    </Screen>
  );
}

function RatingCard({ partner }) {
  const { t } = useTranslation();
  return (
    <DarkCard hasGradient>
      <Row wraps justify="space-between">
        <Row gap="sm">
          <Icon name="star" tone="warning" size={32} />
          <Text variant="figure">{formatNumber(partner.ratingAvg, 1)}</Text>
        </Row>
        <Text tone="neutral">{t('bookings.reviewCount', { count: partner.ratingCount })}</Text>
      </Row>
    </DarkCard>
  );
}
