const brand = {
  accent: '#FF7A1A',
  onAccent: '#1A1C20',
  highlight: '#FFC93C',
  scrim: 'rgba(10, 11, 13, 0.6)',
  black: '#000000',
  white: '#FFFFFF',
  plateBand: '#1C4BA8',
};

export const lightColors = {
  ...brand,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE8DF',
  surfaceInverse: '#1A1C20',
  textPrimary: '#1A1C20',
  textSecondary: '#5B606C',
  border: '#E7E4DB',
  inputBorder: '#8A867C',
  accentText: '#A84400',
  accentSurface: '#FFF1E4',
  success: '#11704D',
  successSurface: '#E6F5EF',
  warning: '#7F5500',
  warningSurface: '#FDF3DF',
  danger: '#A5312C',
  dangerSurface: '#FDECEA',
};

export const darkColors = {
  ...brand,
  background: '#121317',
  surface: '#1D2026',
  surfaceMuted: '#2B2F38',
  surfaceInverse: '#24272E',
  textPrimary: '#F3F1EC',
  textSecondary: '#A9ADB6',
  border: '#2B2F38',
  inputBorder: '#737986',
  accentText: '#FF9A52',
  accentSurface: '#38230F',
  success: '#5FD6A6',
  successSurface: '#12302A',
  warning: '#FFC93C',
  warningSurface: '#352B12',
  danger: '#FF8F88',
  dangerSurface: '#3A1D1C',
};

/** The content of a dark card or gradient, in either theme. */
export const inverseColors = {
  ...darkColors,
  surfaceMuted: 'rgba(255, 255, 255, 0.16)',
  border: 'rgba(255, 255, 255, 0.16)',
  inputBorder: 'rgba(255, 255, 255, 0.5)',
  textPrimary: '#FFFFFF',
  textSecondary: '#D3D5DB',
};

export const GRADIENT = ['#1A1C20', '#4A2C10', '#8A440B'];
export const SPOTLIGHT = '#6B707C';

export const BIKE_PAINTS = {
  black: '#24262C',
  white: '#EEF0F4',
  silver: '#B9BEC8',
  grey: '#7B818D',
  red: '#E0453F',
  orange: '#FF7A1A',
  yellow: '#FFC93C',
  green: '#3FAE4F',
  blue: '#2F6FE0',
  purple: '#8455D6',
  pink: '#F06FA8',
  brown: '#8B5A35',
};
