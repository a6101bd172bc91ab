import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BikePicture from '../../components/BikePicture';
import Button from '../../components/Button';
import DarkCard from '../../components/DarkCard';
import Plate from '../../components/Plate';
import Row from '../../components/Row';
import ScoreRing from '../../components/ScoreRing';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLatestKm } from '../../offline/queuedRecords';
import { spacing } from '../../theme';
import { formatModelYear, joinDetails } from '../../utils/bikes';
import { formatKm, formatWholeMoney } from '../../utils/numbers';

const LONG_NAME_LENGTH = 22;

export default function BikeCard({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentKm } = useLatestKm(bike);
  const openScreen = (name) => navigation.navigate(name, { bikeId: bike.id });

  return (
    <DarkCard style={styles.card}>
      <Touchable onPress={() => openScreen('BikeDetail')}>
        <BikePicture bike={bike} height={172} />
        {bike.plate && (
          <View style={styles.plate}>
            <Plate plate={bike.plate} />
          </View>
        )}
        <Row style={styles.summary}>
          <Stack grows gap="none">
            <Text variant="label" tone="neutral">
              {joinDetails(bike.brand, formatModelYear(bike.year))}
            </Text>
            <Text variant={bike.model.length > LONG_NAME_LENGTH ? 'heading' : 'subtitle'}>
              {bike.model}
            </Text>
            <Text variant="caption" tone="neutral">
              {joinDetails(formatKm(currentKm), bike.fipeQuote && 'FIPE\u00A0')}
              {bike.fipeQuote && (
                <Text variant="captionStrong">{formatWholeMoney(bike.fipeQuote.valueBRL)}</Text>
              )}
            </Text>
          </Stack>
          <Stack gap="none" style={styles.score}>
            <ScoreRing score={bike.healthScore} />
            <Text aria-hidden variant="caption" tone="neutral">
              {t(bike.health.isProvisional ? 'health.provisional' : 'health.title')}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      <Stack gap="sm" style={styles.actions}>
        <Button
          isCompact
          icon="plus"
          label={t('garage.maintenance')}
          onPress={() => openScreen('EntryForm')}
        />
        <Row wraps gap="sm" align="stretch">
          <Button
            grows
            isCompact
            variant="outline"
            icon="gas-station"
            label={t('fuel.newTitle')}
            onPress={() => openScreen('FuelForm')}
          />
          <Button
            grows
            isCompact
            variant="outline"
            icon="speedometer"
            label={t('maintenance.updateKm')}
            onPress={() => openScreen('ReadingForm')}
          />
        </Row>
      </Stack>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  plate: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  score: { alignItems: 'center' },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
