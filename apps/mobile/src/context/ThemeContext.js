/** Supplies the theme that the user chose, or the system's. */

import { createContext, useContext } from 'react';
import PropTypes from 'prop-types';
import { useColorScheme } from 'react-native';
import { themes } from '../design-system/themes';
import useSettings from '../hooks/useSettings';

const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

export function AppTheme({ children }) {
  const preference = useSettings(settings => settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const theme = preference === 'system' ? systemTheme : themes[preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

AppTheme.propTypes = {
  children: PropTypes.node.isRequired,
};

/** Gives content on navy or dark turf a dark palette in every theme. */
export function OverlayTheme({ children }) {
  const theme = useTheme();
  return <ThemeContext value={theme.isDark ? theme : themes.dark}>{children}</ThemeContext>;
}

OverlayTheme.propTypes = {
  children: PropTypes.node.isRequired,
};
