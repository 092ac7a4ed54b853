import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code outside the navigator, such as a store listener. */
export const navigationRef = createNavigationContainerRef();
