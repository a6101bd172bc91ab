import { View } from 'react-native';

import { createStyles, radii, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** The content of a map marker: a pill with an icon, a label or both. */
export default function MapPin({ label, icon = label ? null : 'map-marker', isSelected }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? colors.onAccent : colors.background;
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={label ? 14 : 20} color={color} />}
      {Boolean(label) && (
        <Text variant="captionStrong" numberOfLines={1} allowFontScaling={false} style={{ color }}>
          {label}
        </Text>
      )}
    </View>
  );
}

export function UserPositionPin() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
  selected: { backgroundColor: colors.accent },
  halo: { padding: 9, borderRadius: radii.pill, backgroundColor: `${colors.plateBand}38` },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.plateBand,
  },
}));
