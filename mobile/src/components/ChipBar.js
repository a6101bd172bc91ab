import { ScrollView } from 'react-native';

import { BORDER_WIDTH, createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among `options` of `{ value, label, icon }`, scrolling to the page's edges. */
export default function ChipBar({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.background : colors.textPrimary;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.chip, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="bodyStrong" style={{ color }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
