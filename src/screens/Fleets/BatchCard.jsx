import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, GradeSurface, Icon, Quantity, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { toDecilitres } from '../../utils/litres';

export const KIND_ICONS = { driver_pass: 'chatbubble-ellipses-outline', gift: 'gift-outline' };

export function BatchCard({ batch: { kind, grade, litres, recipientCount } }) {
  const { t } = useTranslation('fleets');
  const accentStyle = { color: gradeColors[grade].accent };

  return (
    <GradeSurface
      accessible
      grade={grade}
      className="gap-1 rounded-card border border-onCharcoalTint px-4 py-3.5"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name="water" size={18} style={accentStyle} />
        <Text variant="section" className="grow" style={accentStyle}>
          {t(`grades.${grade}`)}
        </Text>
        <Badge tone="onCard" icon={KIND_ICONS[kind]} label={t(`kinds.${kind}.title`)} />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Quantity decilitres={toDecilitres(litres)} color="onCharcoal" />
        <Text color="onCharcoal">{t('recipientCount', { count: recipientCount })}</Text>
      </View>
    </GradeSurface>
  );
}
