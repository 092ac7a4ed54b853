import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useStation } from '../../features/Attendant/useStation';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { QueueBadge } from './QueueBanner';

/** Opens the scanner from the motorist's home screen. It renders only for an attendant. */
export function AttendantShortcut() {
  const { t } = useTranslation('attendant');
  const navigation = useNavigation();
  const { stationName } = useStation();
  const queueLength = useUnsyncedRedemptionCount();

  if (!stationName) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="scan"
        title={t('mode')}
        subtitle={stationName}
        trailing={<QueueBadge count={queueLength} />}
        control="chevron"
        onPress={() => navigation.navigate('Attendant')}
      />
    </ListCard>
  );
}
