import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { CATEGORY_ICONS, formatDistance, formatRating } from '../../utils/partners';
import { formatDayAndTime, isSlotInFuture } from '../../utils/slotTimes';

/** `partner` is a NearbyPartner. `summary` ends the subtitle; `trailing` replaces the chevron. */
export default function PartnerCard({ partner, summary, trailing, ...props }) {
  const { t } = useTranslation();
  const details = [formatRating(partner), formatDistance(partner.distanceKm), summary];
  return (
    <Card {...props}>
      <ListRow
        icon={CATEGORY_ICONS[partner.category]}
        title={partner.name}
        subtitle={details.join(' · ')}
        trailing={trailing ?? <Icon name="chevron-right" tone="neutral" />}
      />
      <Row wraps gap="xs">
        {isSlotInFuture(partner.nextSlot) && (
          <Badge
            tone="success"
            icon="clock-outline"
            label={formatDayAndTime(partner.nextSlot, partner.utcOffsetMin)}
          />
        )}
        {!partner.nextSlot && <Badge icon="clock-outline" label={t('partners.noSlots')} />}
        {partner.hasBenefit && (
          <Badge tone="accent" icon="crown-outline" label={t('partners.benefit')} />
        )}
      </Row>
    </Card>
  );
}
