import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, GradeSurface, Spinner, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortScreen';
import { formatLitres, toDecilitres } from '../../utils/litres';

// A taller card would push the typed litres behind the keypad.
const MAX_FONT_SCALE = 1.2;

function listDriverFacts(t, { driverPlate, driverTerms }) {
  const describeLimit = (key, litres) =>
    litres && t(key, { litres: formatLitres(toDecilitres(litres)) });
  return [
    driverPlate && t('record.plate', { plate: driverPlate }),
    describeLimit('record.fillLimit', driverTerms?.fillLimitLitres),
    describeLimit('record.dailyLimit', driverTerms?.remainingDailyLitres),
  ].filter(Boolean);
}

export function FillPassCard({ pass, isChecking = false }) {
  const { t } = useTranslation('attendant');
  const isShortWindow = useIsShortWindow();
  const driverFacts = listDriverFacts(t, pass);
  const limitText = isChecking
    ? t('scanner.checking')
    : t(`record.available.${pass.limitedBy}`, { litres: formatLitres(pass.availableDecilitres) });
  useAnnouncement(limitText);

  return (
    <GradeSurface
      grade={pass.grade}
      className={`rounded-card px-4 ${isShortWindow ? 'py-2' : 'gap-1.5 py-4'}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant={isShortWindow ? 'heading' : 'display'}
          className="uppercase"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color: gradeColors[pass.grade].accent }}
        >
          {t(`grades.${pass.grade}`)}
        </Text>
        {isChecking ? (
          <Spinner color="onCharcoal" />
        ) : (
          <Badge
            tone="onCard"
            icon="shield-checkmark"
            label={t('record.valid')}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
        )}
      </View>
      <Text
        variant={isShortWindow ? 'bodyBold' : 'title'}
        color="onCharcoal"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {limitText}
      </Text>
      {driverFacts.length > 0 && (
        <Text
          variant={isShortWindow ? 'captionBold' : 'bodyBold'}
          color="onCharcoal"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {driverFacts.join(' · ')}
        </Text>
      )}
    </GradeSurface>
  );
}
