import { useEffect } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Text } from 'react-native';
import ReplayScreen from '../src/screens/review/ReplayScreen';
import SessionSummaryScreen from '../src/screens/review/SessionSummaryScreen';
import { renderWithProviders } from './renderHelpers';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  const navigation = useNavigation();
  const { routeName, routeParams } = useRoute().params;
  useEffect(
    () => navigation.navigate(routeName, routeParams),
    [navigation, routeName, routeParams],
  );
  return <Text>Previous screen</Text>;
}

/** Pushes a review screen over one that reads "Previous screen", and resolves to the runtime. */
export default function renderReviewScreen(routeName, routeParams, runtimeOptions) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Previous"
        component={PreviousScreen}
        initialParams={{ routeName, routeParams }}
      />
      <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
      <Stack.Screen name="Replay" component={ReplayScreen} />
    </Stack.Navigator>,
    runtimeOptions,
  );
}
