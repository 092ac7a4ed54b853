import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, ListRow, Text } from '../../components';
import { describeEntry } from '../../features/Activity/entryText';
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

export function ActivityDay({ entries, now }) {
  return (
    <View className="gap-2">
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
