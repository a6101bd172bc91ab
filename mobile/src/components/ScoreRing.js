import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';
import Text from './Text';
import { getScoreTone } from '../utils/maintenance';

const SIZE = 60;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function ScoreRing({ score }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(withTiming(score / 100, { duration: 600 }));
  }, [fraction, score]);

  return (
    <View accessible role="img" aria-label={t('health.scoreLabel', { score })} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={tones[getScoreTone(score)].text}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
