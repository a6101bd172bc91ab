import { View } from 'react-native';

import { createStyles, radii, useTheme } from '../theme';

/** A decorative bar for a `fraction` of 0 to 1 that a nearby text states. */
export default function ProgressBar({ fraction, tone }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%`;
  const backgroundColor = tone ? tones[tone].text : colors.accent;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radii.pill },
}));
