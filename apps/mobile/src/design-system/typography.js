/** The type scale, on the system font. */

function createTextStyle(fontSize, lineHeight, fontWeight) {
  const letterSpacing = fontSize >= 24 ? -0.02 * fontSize : 0;
  return { fontSize, lineHeight, fontWeight, letterSpacing };
}

/** Returns the style of bold tabular numerals. Its line height fits digits, not letters. */
export function createNumeralStyle(fontSize) {
  return { ...createTextStyle(fontSize, fontSize, '700'), fontVariant: ['tabular-nums'] };
}

export const typography = {
  display: createTextStyle(96, 110, '700'),
  hero: createTextStyle(44, 50, '700'),
  title1: createTextStyle(32, 38, '700'),
  title2: createTextStyle(24, 30, '700'),
  headline: createTextStyle(17, 22, '700'),
  body: createTextStyle(16, 22, '400'),
  bodyStrong: createTextStyle(16, 22, '600'),
  bodySmall: createTextStyle(14, 20, '400'),
  label: createTextStyle(14, 18, '600'),
  caption: createTextStyle(12, 16, '500'),
  captionStrong: createTextStyle(12, 16, '700'),
  axis: createTextStyle(11, 14, '600'),
};
