import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, GradeSurface, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortScreen';
import { formatLitres } from '../../utils/litres';

// A taller card would push the typed litres behind the keypad.
const MAX_FONT_SCALE = 1.2;

export function VerifiedPassCard({ pass: { grade, mode, availableDecilitres, driverPlate } }) {
  const { t } = useTranslation('attendant');
  const isShortWindow = useIsShortWindow();
  const litres = formatLitres(availableDecilitres);

  return (
    <GradeSurface
      grade={grade}
      className={`rounded-card px-4 ${isShortWindow ? 'py-2' : 'gap-1.5 py-4'}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant={isShortWindow ? 'heading' : 'display'}
          className="uppercase"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color: gradeColors[grade].accent }}
        >
          {t(`grades.${grade}`)}
        </Text>
        <Badge
          tone="onCard"
          icon="shield-checkmark"
          label={t('record.valid')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          variant={isShortWindow ? 'bodyBold' : 'title'}
          color="onCharcoal"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t(mode === 'offline' ? 'record.availableOffline' : 'record.available', { litres })}
        </Text>
        {Boolean(driverPlate) && (
          <Text
            variant={isShortWindow ? 'secondaryBold' : 'section'}
            color="onCharcoal"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('record.plate', { plate: driverPlate })}
          </Text>
        )}
      </View>
    </GradeSurface>
  );
}
