import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { BORDER_WIDTH, createStyles, radii, spacing, useTheme } from '../../theme';
import typography from '../../theme/typography';
import Text from '../Text';

/** A text box. `prefix` and `suffix` are a unit or an element; the buttons are IconButtons. */
export default function Input({
  prefix,
  suffix,
  leadingButton,
  trailingButton,
  isInvalid,
  onBlur,
  ...props
}) {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        leadingButton && styles.withLeadingButton,
        trailingButton && styles.withTrailingButton,
      ]}
    >
      {leadingButton}
      <Affix content={prefix} />
      <TextInput
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      <Affix content={suffix} />
      {trailingButton}
    </View>
  );
}

function Affix({ content }) {
  if (typeof content !== 'string') return content;
  return (
    <Text variant="caption" tone="neutral">
      {content}
    </Text>
  );
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  withLeadingButton: { gap: 0, paddingLeft: 0, paddingRight: spacing.xs },
  withTrailingButton: { paddingRight: 0 },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    // The border of the box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
