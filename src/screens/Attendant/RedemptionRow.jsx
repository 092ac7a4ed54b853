import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, ListRow, SectionHeader } from '../../components';
import { hasProblem, isReversed } from '../../features/Attendant/redemptionRecords';
import { formatRelativeDay, formatTime, toDayKey } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { describeGrade, describeStatus, getProblemTone } from './redemptionText';

const STATUS_ICONS = {
  queued: { icon: 'time-outline', tone: 'warning' },
  accepted: { icon: 'checkmark', tone: 'accent' },
  reversed: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

/** One fill in a list. The first of a `section` also shows its heading. */
export function RedemptionRow({ record, section, now, onPress }) {
  const { t } = useTranslation('attendant');
  const isToday = toDayKey(record.redeemedAt) === toDayKey(now);
  const time = formatTime(record.redeemedAt);

  return (
    <View className="gap-2">
      {section && <SectionHeader title={t(`shift.sections.${section}`)} />}
      <ListCard>
        <ListRow
          {...(hasProblem(record)
            ? { icon: 'alert', tone: getProblemTone(record) }
            : STATUS_ICONS[record.status])}
          title={describeGrade(t, record)}
          subtitle={describeStatus(t, record)}
          value={formatLitres(record.decilitres)}
          valueColor={isReversed(record) ? 'textSecondary' : 'text'}
          valueCaption={isToday ? time : `${formatRelativeDay(record.redeemedAt, now)}, ${time}`}
          onPress={onPress}
        />
      </ListCard>
    </View>
  );
}
