import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';

/** States until when the stored seed works, which is at most 24 h after serverTimeMs. */
export default function OfflineNote({ validUntilMs, serverTimeMs }) {
  const { t } = useTranslation();
  const key = isSameDay(validUntilMs, serverTimeMs) ? 'offlineUntilToday' : 'offlineUntilTomorrow';
  return (
    <Row gap="sm" justify="center">
      <Icon name="cloud-check-outline" tone="neutral" size={18} />
      <Text variant="caption" tone="neutral" style={styles.text}>
        {t(`identity.${key}`, { time: lightFormat(validUntilMs, 'HH:mm') })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
