import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useGetFleetQuery } from '../../services/Fleets/fleetsApi';
import { formatLitres, toDecilitres } from '../../utils/litres';

/** Stands in for the driver passes on Passes. It renders only for an owner with recipients. */
export function FleetShortcut() {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const { data: fleet } = useGetFleetQuery();

  if (!fleet?.recipientCount) {
    return null;
  }
  const litres = formatLitres(toDecilitres(fleet.leftLitres));
  return (
    <ListCard>
      <ListRow
        icon="people-outline"
        title={t('title')}
        subtitle={
          fleet.driverCount > 0
            ? t('shortcut.withDrivers', { litres, count: fleet.driverCount })
            : t('recipientCount', { count: fleet.recipientCount })
        }
        control="chevron"
        onPress={() => navigation.navigate('Fleet')}
      />
    </ListCard>
  );
}
