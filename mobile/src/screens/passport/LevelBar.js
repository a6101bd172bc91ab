import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles, radii, useTheme } from '../../theme';

/** Fills up to `fraction`, from 0 to 1, which a nearby text states. */
export default function LevelBar({ fraction }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const filledFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledFraction.get() * 100}%` }));

  useEffect(() => {
    filledFraction.set(withTiming(fraction, { duration: 600 }));
  }, [filledFraction, fraction]);

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <LinearGradient
          colors={[colors.accent, colors.highlight]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, overflow: 'hidden', borderRadius: radii.pill },
}));
