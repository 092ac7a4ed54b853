import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, ListRow, Text } from '../../components';
import { describeEntry } from '../../features/Activity/entryText';
import { formatMonth } from '../../features/Activity/months';
import { formatRelativeDay } from '../../utils/dates';

const EntryRow = memo(function EntryRow({ entry }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { icon, tone, title, subtitle, value, valueCaption, isGain } = describeEntry(entry, t);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      value={value}
      valueCaption={valueCaption}
      valueColor={isGain ? 'accent' : 'text'}
      onPress={() => navigation.navigate('Receipt', { activityId: entry.id })}
    />
  );
});

function MonthDivider({ month }) {
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <Text role="heading" variant="section" className="shrink">
        {formatMonth(month)}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

export function ActivityDay({ day: { month, startsMonth, entries }, now }) {
  return (
    <View className="gap-2">
      {startsMonth && <MonthDivider month={month} />}
      <Text role="heading" variant="secondaryBold" color="textSecondary">
        {formatRelativeDay(entries[0].at, now)}
      </Text>
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </View>
  );
}
