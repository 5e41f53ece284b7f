/** A horizontal rule between rows. */

import { View } from 'react-native';
import createThemedStyles from '../createThemedStyles';

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default function Divider() {
  return <View style={useStyles().divider} />;
}
