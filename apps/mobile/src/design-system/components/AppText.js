/** Text in one of the type scale's styles and one of the theme's colour tokens. */

import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../typography';
import { stylePropType } from '../propTypes';

export const MAX_FONT_SCALE = 1.5;

function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = undefined,
  style = undefined,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.string,
  align: PropTypes.oneOf(['left', 'center', 'right']),
  style: stylePropType,
};

export default AppText;
