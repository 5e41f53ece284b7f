import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PracticeHomeScreen from '../screens/practice/PracticeHomeScreen';
import { STACK_NAVIGATOR_PROPS } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function PracticeStackNavigator() {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="PracticeHome" component={PracticeHomeScreen} />
    </Stack.Navigator>
  );
}
