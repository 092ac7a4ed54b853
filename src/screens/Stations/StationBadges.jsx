import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components';
import { GRADES } from '../../constants/grades';
import { getOpeningStatus } from '../../features/Stations/openingHours';

export function OpeningBadge({ hours, now }) {
  const { t } = useTranslation('stations');
  const { isOpen, changesAt } = getOpeningStatus(hours, now);
  const hoursKey = isOpen ? 'hours.openUntil' : 'hours.closedUntil';

  return (
    <Badge
      label={changesAt ? t(hoursKey, { time: changesAt }) : t('hours.alwaysOpen')}
      tone={isOpen ? 'accent' : 'danger'}
    />
  );
}

export function StationBadges({ station, now }) {
  const { t } = useTranslation('stations');
  const grades = GRADES.filter((grade) => station.grades.includes(grade));

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <OpeningBadge hours={station.hours} now={now} />
      {grades.map((grade) => (
        <Badge key={grade} label={t(`grades.${grade}`)} tone="neutral" />
      ))}
      {grades.length === 0 && <Badge label={t('stock.none')} tone="warning" />}
    </View>
  );
}
