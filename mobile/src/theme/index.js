import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, inverseColors, lightColors } from './colors';
import { usePreferences } from '../stores/preferences';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { input: 12, button: 14, card: 16, darkCard: 22, pill: 999 };
export const BORDER_WIDTH = 1.5;
export const MIN_TOUCH_SIZE = 48;

/** A tone pairs a text colour with the tinted surface that it is legible on. */
function createTheme(scheme, colors) {
  const tones = {
    neutral: { text: colors.textSecondary, surface: colors.surfaceMuted },
    accent: { text: colors.accentText, surface: colors.accentSurface },
    success: { text: colors.success, surface: colors.successSurface },
    warning: { text: colors.warning, surface: colors.warningSurface },
    danger: { text: colors.danger, surface: colors.dangerSurface },
  };
  return { scheme, colors, tones };
}

const THEMES = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
  inverse: createTheme('dark', inverseColors),
};

const ThemeContext = createContext(THEMES.light);

/** Without `name`, follows the user's preference. name="inverse" suits a dark card. */
export function ThemeProvider({ name, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferences((preferences) => preferences.theme);
  const theme = THEMES[name ?? (preference === 'system' ? systemScheme : preference)];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook for the style sheet that buildStyles(colors) describes in the current theme. */
export function createStyles(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!styleSheets.has(colors)) styleSheets.set(colors, StyleSheet.create(buildStyles(colors)));
    return styleSheets.get(colors);
  };
}
