import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../features/Theme/ThemeScope';

/** `color` is a palette token, and `size` is an ActivityIndicator's. */
export function Spinner({ color = 'accent', size = 'small' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading.label')} color={colors[color]} size={size} />;
}
