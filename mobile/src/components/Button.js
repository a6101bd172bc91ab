import { ActivityIndicator } from 'react-native';

import { BORDER_WIDTH, createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * `variant` is "primary" (one per screen), "strong", "outline", "danger" or "link".
 * `grows` shares the width of a Row with its other growing children.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  grows,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = {
    primary: colors.onAccent,
    strong: colors.background,
    outline: colors.textPrimary,
    danger: colors.surface,
    link: colors.accentText,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={Boolean(isLoading)}
      disabled={Boolean(isDisabled || isLoading)}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        grows && styles.grows,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        isCentered
        variant={isCompact ? 'bodyStrong' : 'button'}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, gap: 6 },
  grows: { flexGrow: 1, flexBasis: 140 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, boxShadow: `0 4px 12px ${colors.accent}47` },
  strong: { backgroundColor: colors.textPrimary },
  outline: { borderWidth: BORDER_WIDTH, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: MIN_TOUCH_SIZE },
}));
