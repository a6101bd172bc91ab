import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme';

const SPARK_COUNT = 18;
const DURATION_MS = 1100;

/** Sparks that fly from the centre of a parent that centres its children. Reduced motion skips it. */
export default function SparkBurst({ radius }) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return Array.from({ length: SPARK_COUNT }, (_, index) => (
    <Spark
      key={index}
      progress={progress}
      degrees={(360 / SPARK_COUNT) * index}
      distance={index % 2 === 0 ? radius : radius * 0.7}
      color={index % 3 === 0 ? colors.highlight : colors.accent}
    />
  ));
}

function Spark({ progress, degrees, distance, color }) {
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [{ rotate: `${degrees}deg` }, { translateX: distance * progress.get() }],
  }));
  return <Animated.View style={[styles.spark, { backgroundColor: color }, motion]} />;
}

const styles = StyleSheet.create({
  spark: { position: 'absolute', width: 14, height: 6, borderRadius: 3 },
});
