import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

/** True if few lines of text fit, because the phone is small or its text size is large. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_SCREEN_HEIGHT;
}

/** True on a small phone, whatever its text size: for a layout that limits its own text's scale. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
