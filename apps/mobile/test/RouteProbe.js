/** Shows `children` in a stack whose other routes print their name and parameters. */

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PropTypes from 'prop-types';
import { Text } from 'react-native';

const Stack = createNativeStackNavigator();

function RouteProbe({ routeNames, children }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Origin">{() => children}</Stack.Screen>
      {routeNames.map(name => (
        <Stack.Screen key={name} name={name}>
          {({ route }) => <Text>{`${name} ${JSON.stringify(route.params ?? {})}`}</Text>}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

RouteProbe.propTypes = {
  routeNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  children: PropTypes.node.isRequired,
};

export default RouteProbe;
