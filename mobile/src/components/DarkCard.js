import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { createStyles, radii, spacing, ThemeProvider } from '../theme';
import { GRADIENT } from '../theme/colors';

/** A dark card for one dominant figure. Its children render in the inverse theme. */
export default function DarkCard({ hasGradient, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {hasGradient && (
        <LinearGradient
          colors={GRADIENT}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ThemeProvider name="inverse">{children}</ThemeProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.darkCard,
    backgroundColor: colors.surfaceInverse,
  },
}));
