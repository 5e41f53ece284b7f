import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/**
 * Returns a hook that supplies a style sheet for the current theme, built once per theme.
 * @param {(theme: object) => object} buildStyles
 */
export default function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
