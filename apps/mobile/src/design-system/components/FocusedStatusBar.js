/** Sets the status bar's style while the enclosing screen is focused. */

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export default function FocusedStatusBar() {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} /> : null;
}
