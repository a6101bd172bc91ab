import { View } from 'react-native';

import { BORDER_WIDTH, createStyles, radii, spacing } from '../theme';
import Touchable from './Touchable';

/** A bordered surface. With `onPress` the whole card is a button. */
export default function Card({ isSelected, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
}));
