export const colors = {
  background: '#0A0A0F',
  sheetBackground: '#13131A',
  cardBackground: '#1C1C26',
  controlBackground: '#242432',
  divider: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.13)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  accent: '#C9A84C',
  accentHighlight: '#E8C76B',
  onAccent: '#000000',
  foreground: '#F0EFE8',
  foregroundSubtle: '#9997A0',
  success: '#34C97E',
  info: '#6BA6E6',
  danger: '#F07070',
};

function createTone(color) {
  return { color, backgroundColor: `${color}26`, borderColor: `${color}59` };
}

/** A status color, with its 15% background and 35% border for chips, icon tiles and banners. */
export const tones = {
  accent: createTone(colors.accent),
  success: createTone(colors.success),
  info: createTone(colors.info),
  danger: createTone(colors.danger),
  neutral: createTone(colors.foregroundSubtle),
};

export const gradients = {
  card: [colors.cardBackground, colors.sheetBackground],
  accent: [colors.accent, colors.accentHighlight],
};

// Android selects a bundled font by family name alone, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -1.2,
  },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  subtitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
};

/** The limit on the system's text size setting. */
export const MAX_FONT_SCALE = 1.6;

export const spacing = { screen: 20, card: 16, gap: 12, smallGap: 8, tinyGap: 4, none: 0 };

export const radii = { card: 20, input: 16, tile: 12, sheet: 28, button: 30, chip: 7 };

export const touchTargets = { standard: 44, driver: 56 };
