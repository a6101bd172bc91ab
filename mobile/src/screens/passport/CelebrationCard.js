import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AchievementStamp from './AchievementStamp';
import { REASON_ICONS } from './passportIcons';
import SparkBurst from './SparkBurst';
import { formatLevel } from '../../api/passport';
import DarkCard from '../../components/DarkCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { radii, spacing, useTheme } from '../../theme';
import { formatPoints } from '../../utils/points';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 104;

function describeCelebration(t, { kind, reason, points, level, key }) {
  if (kind === 'points') {
    return {
      emblem: <IconTile icon={REASON_ICONS[reason]} size={48} />,
      caption: t(`passport.reasons.${reason}`),
      headline: `+${formatPoints(points)}`,
    };
  }
  if (kind === 'level') {
    return {
      emblem: <IconTile icon="trophy" tone="warning" size={64} />,
      caption: t('passport.levelUp'),
      headline: formatLevel(level),
    };
  }
  return {
    emblem: <AchievementStamp isUnlocked achievementKey={key} size={56} />,
    caption: t('passport.achievementUnlocked'),
    headline: t(`passport.goals.${key}.title`),
  };
}

/** Takes no touches, so the rider carries on under it. */
export default function CelebrationCard({ celebration }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { emblem, caption, headline } = describeCelebration(t, celebration);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${caption} ${headline}`);
  }, [caption, headline]);

  return (
    <View style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <SparkBurst radius={celebration.kind === 'level' ? 260 : 150} />
      <Animated.View
        entering={ZoomIn.duration(220)}
        style={[styles.frame, { boxShadow: `0 8px 28px ${colors.accent}66` }]}
      >
        <DarkCard hasGradient>
          <Row>
            {emblem}
            <Stack gap="none" style={styles.texts}>
              <Text variant="label" tone="neutral">
                {caption}
              </Text>
              <Text variant="subtitle">{headline}</Text>
            </Stack>
          </Row>
        </DarkCard>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: { maxWidth: '100%', borderRadius: radii.darkCard },
  texts: { flexShrink: 1 },
});
