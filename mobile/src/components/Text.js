import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme';
import typography from '../theme/typography';

const HEADING_VARIANTS = ['figure', 'title', 'subtitle'];

/**
 * `variant` names a style in theme/typography.js.
 * `tone` is "neutral" (secondary text), "accent", "success", "warning" or "danger".
 */
export default function Text({ variant = 'body', tone, isCentered, style, ...props }) {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].text : colors.textPrimary;
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
