import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

/** True if few lines of text fit, because the phone is small or its text size is large. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_SCREEN_HEIGHT;
}
