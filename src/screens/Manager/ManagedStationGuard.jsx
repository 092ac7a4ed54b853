import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';
import { useGetManagedStationsQuery } from '../../services/Manager/managerApi';

/** Replaces `children`, a screen of the station's data, once the user no longer manages it. */
export function ManagedStationGuard({ stationId, children }) {
  const { t } = useTranslation('manager');
  const { data: stations } = useGetManagedStationsQuery();

  if (!stations || stations.some(({ id }) => id === stationId)) {
    return children;
  }
  return (
    <Screen title={t('title')}>
      <EmptyState icon="storefront-outline" title={t('removed')} message={t('none.message')} />
    </Screen>
  );
}
