import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { BORDER_WIDTH, createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

/** A checkbox that shares the width of a Row. */
export default function PreferenceChip({ icon, label, value, onChange }) {
  const styles = useStyles();
  const tone = value ? 'accent' : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      style={[styles.chip, value && styles.checked]}
      onPress={() => onChange(!value)}
    >
      <Icon name={value ? 'check' : icon} tone={tone} size={18} />
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
