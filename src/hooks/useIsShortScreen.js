import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 740;

export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
