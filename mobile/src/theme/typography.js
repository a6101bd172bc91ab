const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const DISPLAY = 'SpaceGrotesk_700Bold';

export default {
  figure: { fontFamily: DISPLAY, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: DISPLAY, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: DISPLAY, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: DISPLAY, fontSize: 18, lineHeight: 24 },
  input: { fontFamily: REGULAR, fontSize: 16 },
  button: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
};
