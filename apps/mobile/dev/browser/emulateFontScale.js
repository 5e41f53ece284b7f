/** Emulates the phone's text size setting, which react-native-web ignores. */

import { createContext, useContext, useMemo } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

// Nested text inherits both props, as on a phone.
const ScalingPropsContext = createContext({
  allowFontScaling: true,
  maxFontSizeMultiplier: Infinity,
});

function scaleTextStyle(style, scale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: scale * fontSize },
    lineHeight && { lineHeight: scale * lineHeight },
  ];
}

function createScaledRender(renderText, fontScale) {
  return function useScaledText(props, ref) {
    const inherited = useContext(ScalingPropsContext);
    const {
      allowFontScaling = inherited.allowFontScaling,
      maxFontSizeMultiplier = inherited.maxFontSizeMultiplier,
      style,
    } = props;
    const scalingProps = useMemo(
      () => ({ allowFontScaling, maxFontSizeMultiplier }),
      [allowFontScaling, maxFontSizeMultiplier],
    );
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    return (
      <ScalingPropsContext.Provider value={scalingProps}>
        {renderText({ ...props, style: scaleTextStyle(style, scale) }, ref)}
      </ScalingPropsContext.Provider>
    );
  };
}

/** Must be called before the first render. */
export default function emulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  Text.render = createScaledRender(Text.render, fontScale);
  TextInput.render = createScaledRender(TextInput.render, fontScale);
}
