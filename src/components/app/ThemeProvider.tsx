import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '../../constants/libraryThemes';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

/** Subscribes to the system color scheme once, so that all components change theme together. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
