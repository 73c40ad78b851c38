import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { FontFamily } from './typography';

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const raisedSurface = isDark ? colors.divider : colors.surface;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FontFamily.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      error: tones.error.text,
      errorContainer: tones.error.container,
      onErrorContainer: tones.error.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: raisedSurface,
        level3: colors.surface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  const semiBoldFont = { fontFamily: FontFamily.semiBold, fontWeight: 'normal' } as const;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: tones.error.text,
    },
    fonts: {
      regular: { fontFamily: FontFamily.regular, fontWeight: 'normal' },
      medium: semiBoldFont,
      bold: semiBoldFont,
      heavy: semiBoldFont,
    },
  };
}
