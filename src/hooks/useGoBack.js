import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsSignedIn } from '../state/sessionSlice';

/** Returns `goBack()`. A screen that a link opened may have no previous screen; it goes home. */
export function useGoBack() {
  const navigation = useNavigation();
  const homeRouteName = useSelector(selectIsSignedIn) ? 'Tabs' : 'Welcome';
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(homeRouteName));
}
