import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAppearance } from '../Preferences/preferencesSlice';
import { ThemeScope } from './ThemeScope';

/** The root theme scope: the user's appearance preference, or the phone's for 'system'. */
export function AppTheme({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeScope scheme={appearance === 'system' ? systemScheme : appearance}>{children}</ThemeScope>
  );
}
