import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { formatPlace } from '../../utils/places';

/** onChoose receives "origin" or "dest". */
export default function EndpointsCard({ origin, dest, onChoose, onSwap }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Stack grows gap="none">
          <EndpointRow
            icon={<Icon name="circle-double" tone="neutral" />}
            label={t('trips.origin')}
            placeholder={t('trips.originPlaceholder')}
            place={origin}
            onPress={() => onChoose('origin')}
          />
          <Divider />
          <EndpointRow
            icon={<Icon name="map-marker" tone="accent" />}
            label={t('trips.dest')}
            placeholder={t('trips.destPlaceholder')}
            place={dest}
            onPress={() => onChoose('dest')}
          />
        </Stack>
        <IconButton isPlain icon="swap-vertical" label={t('trips.swap')} onPress={onSwap} />
      </Row>
    </Card>
  );
}

function EndpointRow({ icon, label, placeholder, place, onPress }) {
  const text = place ? formatPlace(place) : placeholder;
  return (
    <Touchable aria-label={`${label}: ${text}`} style={styles.row} onPress={onPress}>
      {icon}
      <Stack grows>
        <Text variant="bodyStrong" tone={place ? undefined : 'neutral'} numberOfLines={2}>
          {text}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
