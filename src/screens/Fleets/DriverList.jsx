import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../../components';
import { toMonth } from '../../features/Activity/months';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useDownloadDriverStatementMutation,
  useGetDriversQuery,
} from '../../services/Fleets/fleetsApi';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { MonthlyCsvSheet } from '../Activity/MonthlyCsvSheet';
import { RecipientRow } from './RecipientRow';
import { SearchableList } from './SearchableList';
import { TotalsCard } from './TotalsCard';

function StatementLink() {
  const { t } = useTranslation('fleets');
  const currentMonth = toMonth(useServerTime());
  const [downloadStatement] = useDownloadDriverStatementMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <TextLink
        icon="download-outline"
        label={t('statement.open')}
        className="-my-3"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <MonthlyCsvSheet
          title={t('statement.title')}
          message={t('statement.message')}
          fileNamePrefix="zadza-drivers"
          initialMonth={currentMonth}
          lastMonth={currentMonth}
          downloadCsv={downloadStatement}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

function DriverRow({ driver }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const usage = t('drivers.usage', {
    used: formatLitres(toDecilitres(driver.usedLitres)),
    assigned: formatLitres(toDecilitres(driver.assignedLitres)),
  });

  return (
    <RecipientRow
      recipient={driver}
      subtitle={usage}
      value={formatLitres(toDecilitres(driver.leftLitres))}
      valueCaption={t(driver.isRemoved ? 'drivers.removed' : 'drivers.left')}
      onPress={() => navigation.navigate('Driver', { recipientId: driver.id })}
    />
  );
}

export function DriverList({ header }) {
  const { t } = useTranslation('fleets');
  const query = useGetDriversQuery();

  return (
    <SearchableList
      query={query}
      header={
        <>
          {header}
          {query.data?.length > 0 && (
            <TotalsCard drivers={query.data}>
              <StatementLink />
            </TotalsCard>
          )}
        </>
      }
      renderRow={(driver) => <DriverRow driver={driver} />}
      emptyState={{
        icon: 'chatbubble-ellipses-outline',
        title: t('drivers.emptyTitle'),
        message: t('drivers.emptyMessage'),
      }}
    />
  );
}
