/** The root stack: the tabs, and the screens that cover them. */

import { useMemo } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PremiumSheet from '../components/premium/PremiumSheet';
import { useTheme } from '../context/ThemeContext';
import useAccount from '../hooks/useAccount';
import CodeEntryScreen from '../screens/account/CodeEntryScreen';
import SignInScreen from '../screens/account/SignInScreen';
import GreenPlayScreen from '../screens/green/GreenPlayScreen';
import RoundSummaryScreen from '../screens/green/RoundSummaryScreen';
import CaptureScreen from '../screens/practice/CaptureScreen';
import DrillScreen from '../screens/practice/DrillScreen';
import DocumentScreen from '../screens/profile/DocumentScreen';
import ReplayScreen from '../screens/review/ReplayScreen';
import SessionSummaryScreen from '../screens/review/SessionSummaryScreen';
import { STACK_NAVIGATOR_PROPS } from './stackOptions';
import TabNavigator from './TabNavigator';

// These screens have horizontal drags of their own, which the back swipe would intercept.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export default function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  // A change of account discards every screen, so that none shows or writes another's records.
  const userId = useAccount(account => account.user?.id);
  const isGuest = useAccount(account => account.isGuest);
  const initialRouteName = userId || isGuest ? 'Tabs' : 'SignIn';

  return (
    <NavigationContainer key={userId} theme={navigationTheme}>
      <Stack.Navigator initialRouteName={initialRouteName} {...STACK_NAVIGATOR_PROPS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
        <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen name="GreenPlay" component={GreenPlayScreen} />
          <Stack.Screen name="Replay" component={ReplayScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <PremiumSheet />
    </NavigationContainer>
  );
}
