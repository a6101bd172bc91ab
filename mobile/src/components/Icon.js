import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../theme';

/** A decorative MaterialCommunityIcons glyph; its meaning must also be in a text or label. */
export default function Icon({ name, size = 22, tone, color }) {
  const { colors, tones } = useTheme();
  const toneColor = tone ? tones[tone].text : colors.textPrimary;
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
