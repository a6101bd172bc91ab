import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';

import { CODE_LENGTH } from './authSchemas';
import Field from '../../components/form/Field';
import { BORDER_WIDTH, createStyles, radii, spacing, useTheme } from '../../theme';
import typography from '../../theme/typography';

/** One cell per digit of the form value `code`. Calls `onComplete` for each new complete code. */
export default function CodeField({ isSms, onComplete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ name: 'code' });
  const inputRef = useRef(null);
  const textRef = useRef('');

  function updateCode(text) {
    const isNew = text !== textRef.current;
    textRef.current = text;
    field.onChange(text);
    if (isNew && text.length === CODE_LENGTH) onComplete();
  }

  /** Autofill and paste put every digit in the focused cell. */
  function distributeDigits(cellText) {
    if (cellText.length <= 1) return;
    const isWholeCode = cellText.length >= CODE_LENGTH;
    const code = isWholeCode ? cellText.slice(-CODE_LENGTH) : textRef.current.slice(0, CODE_LENGTH);
    inputRef.current.setValue(code);
  }

  return (
    <Field label={t('auth.code')} error={fieldState.error}>
      <OtpTextInput
        ref={inputRef}
        autoFocus
        aria-label={t('auth.code')}
        inputCount={CODE_LENGTH}
        maxLength={CODE_LENGTH + 1}
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        autoComplete={isSms ? 'sms-otp' : 'one-time-code'}
        textContentType="oneTimeCode"
        maxFontSizeMultiplier={1.2}
        tintColor={fieldState.error ? colors.danger : colors.accent}
        offTintColor={fieldState.error ? colors.danger : colors.inputBorder}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
        handleTextChange={updateCode}
        handleCellTextChange={distributeDigits}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    fontWeight: 'normal',
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
