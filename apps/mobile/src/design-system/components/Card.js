/** A rounded container. The `overlay` and `turf` variants give their content the dark palette. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import { OverlayTheme } from '../../context/ThemeContext';
import createThemedStyles from '../createThemedStyles';
import { stylePropType } from '../propTypes';
import { radii, spacing } from '../spacing';
import TurfStripes from './TurfStripes';

const useStyles = createThemedStyles(({ colors, cardEdge }) => ({
  card: { ...cardEdge, borderRadius: radii.card, overflow: 'hidden' },
  surface: { backgroundColor: colors.surface },
  overlay: { backgroundColor: colors.overlay },
  turf: { backgroundColor: colors.turf800 },
  regular: { padding: spacing.md },
  dense: { paddingHorizontal: spacing.md, paddingVertical: spacing.dense },
  horizontal: { paddingHorizontal: spacing.md },
  none: {},
}));

function Card({
  variant = 'surface',
  padding = 'regular',
  style = undefined,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[variant], styles[padding], style]} {...viewProps}>
      {variant === 'turf' && <TurfStripes />}
      {variant === 'surface' ? children : <OverlayTheme>{children}</OverlayTheme>}
    </View>
  );
}

Card.propTypes = {
  variant: PropTypes.oneOf(['surface', 'overlay', 'turf']),
  padding: PropTypes.oneOf(['regular', 'dense', 'horizontal', 'none']),
  style: stylePropType,
  children: PropTypes.node.isRequired,
};

export default Card;
