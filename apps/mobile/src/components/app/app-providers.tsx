import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '../../hooks/use-theme';
import { queryClient } from '../../services/api/query-client';
import { getServices } from '../../services/registry';
import { useSettingsStore } from '../../stores/settings-store';
import { ThemeProvider } from '../ui';

/** Applies the theme to what shows around and between screens. */
function SystemTheme({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, card, text, divider } = colors;

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border: divider } }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const appearance = useSettingsStore((settings) => settings.appearance);

  useEffect(
    () => getServices().setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider appearance={appearance}>
          <SystemTheme>{children}</SystemTheme>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
