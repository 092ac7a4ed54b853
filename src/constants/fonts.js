// Subpath imports: the package's root module bundles every weight.
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

import { Ionicons } from './icons';
import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.medium]: PlusJakartaSans_500Medium,
  [fontFamilies.bold]: PlusJakartaSans_700Bold,
  [fontFamilies.extrabold]: PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};
