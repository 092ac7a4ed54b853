import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ChoiceSheet,
  EmptyState,
  OfflineBanner,
  QueryState,
  Screen,
} from '../../components';
import { useGetManagedStationsQuery } from '../../services/Manager/managerApi';
import { ForecourtTab } from './ForecourtTab';
import { ManagerTabs } from './ManagerTabs';
import { PayoutsTab } from './PayoutsTab';
import { SalesTab } from './SalesTab';
import { StaffTab } from './StaffTab';

// Each `Tab` is a list that starts with `header`.
const TABS = [
  { name: 'sales', icon: 'trending-up', Tab: SalesTab },
  { name: 'staff', icon: 'people-outline', Tab: StaffTab },
  { name: 'payouts', icon: 'cash-outline', Tab: PayoutsTab },
  { name: 'forecourt', icon: 'storefront-outline', Tab: ForecourtTab },
];

function StationDashboard({ stations }) {
  const { t } = useTranslation('manager');
  const [stationId, setStationId] = useState(null);
  const [tabName, setTabName] = useState('sales');
  const [isChoosing, setIsChoosing] = useState(false);
  const station = stations.find(({ id }) => id === stationId) ?? stations[0];
  const { Tab } = TABS.find(({ name }) => name === tabName);
  const switchAction = {
    icon: 'swap-horizontal',
    label: t('switchStation'),
    onPress: () => setIsChoosing(true),
  };

  return (
    <Screen title={station.name} isScrollable={false} action={stations.length > 1 && switchAction}>
      <Tab
        key={station.id}
        station={station}
        header={
          <>
            <ManagerTabs tabs={TABS} value={tabName} onChange={setTabName} />
            <OfflineBanner />
            {!station.active && <Banner tone="danger" message={t('inactive')} />}
          </>
        }
      />
      <ChoiceSheet
        title={t('switchStation')}
        isVisible={isChoosing}
        options={stations.map(({ id, name }) => ({
          value: id,
          title: name,
          icon: 'storefront-outline',
        }))}
        value={station.id}
        onChange={setStationId}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}

export function ManagerScreen() {
  const { t } = useTranslation('manager');
  const query = useGetManagedStationsQuery();

  if (query.data?.length > 0) {
    return <StationDashboard stations={query.data} />;
  }
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="storefront-outline"
            title={t('none.title')}
            message={t('none.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
