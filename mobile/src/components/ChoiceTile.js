import { BORDER_WIDTH, createStyles, radii, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One option in a Grid. `role` is "radio" or "checkbox"; `children` replaces the icon. */
export default function ChoiceTile({ icon, label, isSelected, role = 'radio', onPress, children }) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : undefined;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      onPress={onPress}
    >
      {children ?? <Icon name={icon} tone={tone} size={24} />}
      <Text isCentered variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
