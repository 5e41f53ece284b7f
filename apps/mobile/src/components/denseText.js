/** The largest font scale of text that shares a row of fixed width with numerals or controls. */
export const DENSE_TEXT_PROPS = { maxFontSizeMultiplier: 1.15 };
