import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatLevel } from '../../api/passport';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import RiderAvatar from '../community/RiderAvatar';

export default function RiderSummary({ rider }) {
  const { t } = useTranslation();
  return (
    <Row>
      <RiderAvatar rider={rider} size={48} />
      <Row grows wraps gap="xs" justify="space-between">
        <Stack gap="none" style={styles.name}>
          <Text variant="heading" numberOfLines={2}>
            {rider.name}
          </Text>
          <Text variant="caption" tone="neutral">
            {formatLevel(rider.level)}
          </Text>
        </Stack>
        {rider.isSubscriber && (
          <Badge icon="crown-outline" tone="accent" label={t('identity.subscriber')} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
