import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../features/Theme/ThemeScope';
import { Text } from './Text';

export function Logo({ size = 40, hasName = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="flex-row items-center gap-2">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M47.5 4.2a3.3 3.3 0 0 1 5 0C62 15 84 41 84 63a34 34 0 0 1-68 0C16 41 38 15 47.5 4.2z"
          fill={colors.primary}
        />
        <Path
          d="M38 50h24L38 76h24"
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
