import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ProgressHomeScreen from '../screens/progress/ProgressHomeScreen';
import SessionHistoryScreen from '../screens/progress/SessionHistoryScreen';
import StrokeAnalysisScreen from '../screens/progress/StrokeAnalysisScreen';
import { STACK_NAVIGATOR_PROPS } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function ProgressStackNavigator() {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="ProgressHome" component={ProgressHomeScreen} />
      <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
      <Stack.Screen name="StrokeAnalysis" component={StrokeAnalysisScreen} />
    </Stack.Navigator>
  );
}
