import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ProfileHomeScreen from '../screens/profile/ProfileHomeScreen';
import { STACK_NAVIGATOR_PROPS } from './stackOptions';

const Stack = createNativeStackNavigator();

export default function ProfileStackNavigator() {
  return (
    <Stack.Navigator {...STACK_NAVIGATOR_PROPS}>
      <Stack.Screen name="ProfileHome" component={ProfileHomeScreen} />
    </Stack.Navigator>
  );
}
