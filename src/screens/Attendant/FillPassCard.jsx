import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, GradeSurface, Spinner, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortScreen';
import { formatLitres, formatVolume } from '../../utils/litres';

// A taller card would push the typed litres behind the keypad.
const MAX_FONT_SCALE = 1.2;

function describeDriverLimits(t, { driverTerms }) {
  const describeLimit = (key, litres) => litres && t(key, { litres: formatVolume(litres) });
  return [
    describeLimit('record.fillLimit', driverTerms?.fillLimitLitres),
    describeLimit('record.dailyLimit', driverTerms?.remainingDailyLitres),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function FillPassCard({ pass, isChecking = false }) {
  const { t } = useTranslation('attendant');
  const isShortWindow = useIsShortWindow();
  const driverLimits = describeDriverLimits(t, pass);
  const limitText = isChecking
    ? t('scanner.checking')
    : t(`record.available.${pass.limitedBy}`, { litres: formatLitres(pass.availableDecilitres) });
  // A short window has room for one line: the driver's limits if they decide.
  const shortText = pass.limitedBy === 'driver_limit' ? driverLimits : limitText;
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
        {isShortWindow ? shortText : limitText}
      </Text>
      {!isShortWindow && driverLimits !== '' && (
        <Text variant="bodyBold" color="onCharcoal" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {driverLimits}
        </Text>
      )}
    </GradeSurface>
  );
}
