import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { colors, fontFamilies } from './tokens';

// Opaque, because the date picker draws adjacent days of a range over each other.
const SELECTION_BACKGROUND = '#3D3626';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: SELECTION_BACKGROUND,
    onPrimaryContainer: colors.accentHighlight,
    secondary: colors.accent,
    secondaryContainer: SELECTION_BACKGROUND,
    onSecondaryContainer: colors.accentHighlight,
    tertiaryContainer: SELECTION_BACKGROUND,
    onTertiaryContainer: colors.accentHighlight,
    background: colors.background,
    onBackground: colors.foreground,
    surface: colors.sheetBackground,
    onSurface: colors.foreground,
    surfaceVariant: colors.controlBackground,
    onSurfaceVariant: colors.foregroundSubtle,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.sheetBackground,
      level2: colors.sheetBackground,
      level3: colors.sheetBackground,
      level4: colors.cardBackground,
      level5: colors.cardBackground,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.sheetBackground,
    text: colors.foreground,
    border: colors.divider,
    notification: colors.accent,
  },
};
