import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import DarkCard from '../../components/DarkCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatDateOfInstant } from '../../utils/points';
import Watermark from '../passport/Watermark';

const BADGE_TONES = {
  active: 'success',
  ending: 'warning',
  past_due: 'danger',
  canceled: 'neutral',
};

/** `state` is a subscription status, or "ending" for an active one that will not renew. */
export default function SubscriptionHeader({ state, subscribedUntil }) {
  const { t } = useTranslation();
  const date = subscribedUntil && formatDateOfInstant(subscribedUntil);
  return (
    <DarkCard hasGradient>
      <Watermark icon="crown" />
      <Row>
        <IconTile icon="crown" size={48} />
        {state !== 'none' && (
          <Badge tone={BADGE_TONES[state]} label={t(`subscription.states.${state}.badge`)} />
        )}
      </Row>
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {t(`subscription.states.${state}.title`, { date })}
        </Text>
        <Text tone="neutral">{t(`subscription.states.${state}.message`, { date })}</Text>
      </Stack>
    </DarkCard>
  );
}
