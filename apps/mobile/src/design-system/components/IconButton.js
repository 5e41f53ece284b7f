/** A round button with an icon; `label` is read by screen readers. */

import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../spacing';
import Icon from './Icon';
import PressableScale from './PressableScale';

const VARIANT_COLORS = {
  surface: { background: 'surface', content: 'textPrimary' },
  tonal: { background: 'surfaceMuted', content: 'textPrimary' },
  filled: { background: 'secondary', content: 'onSecondary' },
  overlay: { background: 'overlay', content: 'onOverlay' },
};

const styles = StyleSheet.create({
  button: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});

function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.touchTarget,
  ...pressableProps
}) {
  const { colors, controlEdge } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      style={[
        styles.button,
        controlEdge,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </PressableScale>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANT_COLORS)),
  size: PropTypes.number,
};

export default IconButton;
