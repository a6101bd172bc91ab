import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

const PERK_ICONS = { benefits: 'tag-outline', badge: 'qrcode', savings: 'piggy-bank-outline' };

export default function PlanCard({ priceText, isOffered }) {
  const { t } = useTranslation();
  return (
    <Card isSelected={isOffered}>
      <Stack gap="none">
        <Row wraps justify="space-between">
          <Text variant="heading">{t('subscription.planName')}</Text>
          <Badge tone="accent" label={t('subscription.monthly')} />
        </Row>
        <Row accessible wraps gap="xs" align="baseline">
          <Text variant="figure">{priceText}</Text>
          <Text tone="neutral">{t('subscription.perMonth')}</Text>
        </Row>
      </Stack>
      <Divider />
      {Object.entries(PERK_ICONS).map(([perk, icon]) => (
        <ListRow
          key={perk}
          icon={icon}
          title={t(`subscription.perks.${perk}.title`)}
          subtitle={t(`subscription.perks.${perk}.hint`)}
        />
      ))}
    </Card>
  );
}
