/** Text in one of the type scale's styles and one of the theme's colour tokens. */

import PropTypes from 'prop-types';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../typography';
import { stylePropType } from '../propTypes';

export const MAX_FONT_SCALE = 1.5;

// As in the phones' own apps, text that is already large grows less.
const TITLE_MAX_FONT_SCALES = { title1: 1.15, title2: 1.25 };

/**
 * Makes a line's box one point taller than the line. A line height does not shrink with the font,
 * so if rounding shortens the box, iOS finds no size that fits and draws the text at 4 points.
 */
function createFitStyle(textStyle, { allowFontScaling = true, maxFontSizeMultiplier }) {
  const fontScale = allowFontScaling
    ? Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier)
    : 1;
  return { minHeight: fontScale * StyleSheet.flatten(textStyle).lineHeight + 1, marginBottom: -1 };
}

function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = undefined,
  style = undefined,
  ...otherProps
}) {
  const { colors } = useTheme();
  const maxFontSizeMultiplier = TITLE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
  const textProps = { maxFontSizeMultiplier, ...otherProps };
  const textStyle = [typography[variant], { color: colors[color], textAlign: align }, style];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[textProps.adjustsFontSizeToFit && createFitStyle(textStyle, textProps), textStyle]}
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
