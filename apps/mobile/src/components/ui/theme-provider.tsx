import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../../hooks/use-theme';

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}
