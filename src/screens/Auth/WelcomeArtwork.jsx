import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FuelGauge, GradeSurface, Icon, Quantity, Text } from '../../components';
import { gradeColors, shadows } from '../../constants/theme';

function ArtworkCard({ grade, decilitres, fraction, className }) {
  const { t } = useTranslation();
  const { accent } = gradeColors[grade];

  return (
    <GradeSurface
      grade={grade}
      className={`w-[86%] gap-1 rounded-card px-4 py-3.5 ${className}`}
      style={shadows.raised}
    >
      <View className="flex-row items-center gap-2">
        <Icon name="water" size={18} style={{ color: accent }} />
        <Text variant="section" style={{ color: accent }}>
          {t(`grades.${grade}`)}
        </Text>
      </View>
      <View className="min-h-[52px]">
        {decilitres && <Quantity decilitres={decilitres} color="onCharcoal" />}
      </View>
      <FuelGauge fraction={fraction} color={accent} />
    </GradeSurface>
  );
}

/** Two decorative, overlapping pass cards. */
export function WelcomeArtwork() {
  return (
    <View aria-hidden className="mt-2 pb-2 pt-9">
      <ArtworkCard grade="unleaded" fraction={1} className="absolute right-1 top-0 rotate-[5deg]" />
      <ArtworkCard grade="blend" decilitres={320} fraction={0.8} className="ml-1 rotate-[-4deg]" />
    </View>
  );
}
