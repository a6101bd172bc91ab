import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import DarkCard from '../../components/DarkCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatNumber } from '../../utils/numbers';

export default function ConsoleSummary({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { partnerId, ratingAvg } = summary;
  const { bookingCount } = summary.days.find((day) => day.date === summary.today);
  return (
    <DarkCard>
      <Row gap="sm" align="flex-start">
        <Figure value={bookingCount} label={t('bookings.today')} />
        <Figure value={summary.requestCount} label={t('partnerQueue.toConfirm')} />
        <Figure
          value={ratingAvg === null ? '–' : formatNumber(ratingAvg, 1)}
          label={t('bookings.reviews')}
          onPress={() => navigation.navigate('ReviewList', { partnerId })}
        />
      </Row>
      <Button
        icon="qrcode-scan"
        label={t('partnerQueue.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </DarkCard>
  );
}

function Figure({ value, label, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={`${label}: ${value}`} style={styles.figure} onPress={onPress}>
      <Text variant="figure">{value}</Text>
      <Row gap="none">
        <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" tone="neutral" size={16} />}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 } });
