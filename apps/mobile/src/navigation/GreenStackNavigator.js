import { createNativeStackNavigator } from '@react-navigation/native-stack';
import StartingLineScreen from '../screens/green/StartingLineScreen';
import { STACK_NAVIGATOR_PROPS } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function GreenStackNavigator() {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="StartingLine" component={StartingLineScreen} />
    </Stack.Navigator>
  );
}
