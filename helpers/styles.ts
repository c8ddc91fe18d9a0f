import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme, type Theme} from './theme';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet, which is built once for each theme. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['colorScheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(
      buildStyles(theme),
    ));
  };
}
