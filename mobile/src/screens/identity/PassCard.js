import { View } from 'react-native';

import { createStyles, radii, spacing, ThemeProvider } from '../../theme';

/** White in both themes, since cameras read dark modules on a light ground. */
export default function PassCard({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ThemeProvider name="light">{children}</ThemeProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    minHeight: 420,
    justifyContent: 'center',
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.darkCard,
    backgroundColor: colors.white,
  },
}));
