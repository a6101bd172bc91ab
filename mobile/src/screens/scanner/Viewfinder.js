import { ActivityIndicator, View } from 'react-native';

import { createStyles, radii, useTheme } from '../../theme';

const CORNER_STROKE = 5;
const CORNER_RADIUS = 18;
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Frames the camera in `children`, and marks where to hold the code. */
export default function Viewfinder({ isVerifying, hasError, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const borderColor = hasError ? colors.danger : colors.accent;
  return (
    <View style={styles.frame}>
      {children}
      <View style={styles.target}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner, { borderColor }]} />
        ))}
        {isVerifying && <ActivityIndicator aria-hidden size="large" color={colors.white} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.darkCard,
    backgroundColor: colors.black,
  },
  target: { width: '68%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  corner: {
    position: 'absolute',
    width: 48,
    height: 48,
    borderTopWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderTopLeftRadius: CORNER_RADIUS,
  },
}));
