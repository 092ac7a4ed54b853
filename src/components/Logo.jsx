import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_DROP_PATH, LOGO_LETTER_PATH } from '../constants/logo';
import { useTheme } from '../features/Theme/ThemeScope';
import { Text } from './Text';

/** The mark, `size` points wide. `hasName` adds the product's name. */
export function Logo({ size = 40, hasName = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="flex-row items-center gap-2">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LOGO_DROP_PATH} fill={colors.primary} />
        <Path
          d={LOGO_LETTER_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasName && <Text variant="display">{t('appName')}</Text>}
    </View>
  );
}
