import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** True when the phone's text size leaves no room for text and a control side by side. */
export default function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
