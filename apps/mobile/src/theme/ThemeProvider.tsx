import { vars } from 'nativewind';
import { createContext, use, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { LIGHT_THEME, type Theme } from './theme';

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A View that applies `theme` to the class names and `useTheme` calls below it. */
export function ThemeProvider({ theme, style, ...viewProps }: ViewProps & { theme: Theme }) {
  const variables = useMemo(() => vars(theme.colors), [theme]);
  return (
    <ThemeContext value={theme}>
      <View {...viewProps} style={[variables, style]} />
    </ThemeContext>
  );
}
