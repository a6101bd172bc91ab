import { useTranslation } from 'react-i18next';

import PartnerContactButtons from './PartnerContactButtons';
import Badge from '../../components/Badge';
import DarkCard from '../../components/DarkCard';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatStars } from '../../utils/partners';
import { formatDayAndTime, isSlotInFuture } from '../../utils/slotTimes';

export default function PartnerHero({ partner }) {
  const { t } = useTranslation();
  return (
    <DarkCard hasGradient>
      <Row wraps align="flex-start" justify="space-between">
        <Stack gap="none">
          <Text variant="figure">{formatStars(partner)}</Text>
          <Text variant="caption" tone="neutral">
            {partner.ratingCount > 0
              ? t('partners.reviewCount', { count: partner.ratingCount })
              : t('partners.noReviews')}
          </Text>
        </Stack>
        <Badge
          tone={partner.isOpen ? 'success' : 'neutral'}
          icon="clock-outline"
          label={t(partner.isOpen ? 'partners.openNow' : 'partners.closedNow')}
        />
      </Row>
      {Boolean(partner.description) && <Text>{partner.description}</Text>}
      {isSlotInFuture(partner.nextSlot) && (
        <Text variant="captionStrong" tone="accent">
          {t('partners.nextSlot', {
            slot: formatDayAndTime(partner.nextSlot, partner.utcOffsetMin),
          })}
        </Text>
      )}
      <PartnerContactButtons isCompact partner={partner} />
    </DarkCard>
  );
}
