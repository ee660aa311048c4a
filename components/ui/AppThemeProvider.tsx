import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  DefaultTheme as DefaultPaperTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { FONTS, getColors } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { type Theme, ThemeContext } from '@/context/ThemeContext';
import { usePreferences } from '@/hooks/usePreferences';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/**
 * Sets every color that the Paper components in use read. Importing `MD3DarkTheme` instead would
 * load all of Paper at launch, because its Babel plugin has no mapping for that name.
 */
function createPaperTheme({ colors, isDark }: Theme, isMotionReduced: boolean): MD3Theme {
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: PAPER_FONTS,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...DefaultPaperTheme.colors,
      primary: colors.accent.fill,
      onPrimary: colors.onFill,
      background: colors.page,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outlineVariant: colors.line,
      error: colors.danger.text,
      backdrop: colors.scrim,
    },
  };
}

function createNavigationTheme({ colors, isDark }: Theme): typeof DefaultTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Applies the user's appearance and accent to the app, Paper, the navigator and native views. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, accentName } = usePreferences();
  const { setNativeColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  const { theme, paperTheme, navigationTheme } = useMemo(() => {
    const appTheme = { isDark, colors: getColors(isDark ? 'dark' : 'light', accentName) };
    return {
      theme: appTheme,
      paperTheme: createPaperTheme(appTheme, isMotionReduced),
      navigationTheme: createNavigationTheme(appTheme),
    };
  }, [isDark, accentName, isMotionReduced]);

  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  // The window's background shows during screen transitions and behind the keyboard's corners.
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
