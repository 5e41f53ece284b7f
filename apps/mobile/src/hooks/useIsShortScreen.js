import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** True on a phone too short for full-size numerals and pictures. */
export default function useIsShortScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
