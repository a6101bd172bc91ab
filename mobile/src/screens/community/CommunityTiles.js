import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { spacing, useTheme } from '../../theme';

export default function CommunityTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row align="stretch" gap="sm">
      <Touchable
        aria-label={t('clubs.home.planTrip')}
        style={styles.tripTile}
        onPress={() => navigation.navigate('TripPlanner')}
      >
        <DarkCard hasGradient style={styles.tripCard}>
          <RouteDrawing />
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {t('clubs.home.planTrip')}
          </Text>
        </DarkCard>
      </Touchable>
      <Stack grows gap="sm">
        <SmallTile
          icon="camera-outline"
          label={t('clubs.home.checkIn')}
          onPress={() => navigation.navigate('CheckinForm')}
        />
        <SmallTile
          icon="shield-search"
          label={t('clubs.home.findClub')}
          onPress={() => navigation.navigate('ClubSearch')}
        />
      </Stack>
    </Row>
  );
}

function SmallTile({ icon, label, onPress }) {
  return (
    <Card aria-label={label} style={styles.smallTile} onPress={onPress}>
      <IconTile icon={icon} size={36} />
      <Stack grows>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

function RouteDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={64} viewBox="0 0 140 64">
        <Path
          d="M9 53C34 58 30 22 52 24S74 54 94 44 100 12 130 11"
          fill="none"
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={9} cy={53} r={6} fill={colors.onAccent} stroke={colors.white} strokeWidth={3} />
        <Circle cx={130} cy={11} r={7} fill={colors.accent} stroke={colors.white} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tripTile: { flex: 1 },
  tripCard: { flexGrow: 1, justifyContent: 'space-between' },
  smallTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
});
