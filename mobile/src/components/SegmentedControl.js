import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** Two or three `options` of `{ value, label }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text
              isCentered
              variant="bodyStrong"
              tone={isSelected ? undefined : 'neutral'}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.button - 3,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.black}26` },
  label: { fontSize: 14 },
}));
