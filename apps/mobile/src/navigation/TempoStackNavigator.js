import { createNativeStackNavigator } from '@react-navigation/native-stack';
import TempoTrainerScreen from '../screens/tempo/TempoTrainerScreen';
import { STACK_NAVIGATOR_PROPS } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function TempoStackNavigator() {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="TempoTrainer" component={TempoTrainerScreen} />
    </Stack.Navigator>
  );
}
