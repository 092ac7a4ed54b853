import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../../components';
import { toMonth } from '../../features/Activity/months';
import { sumByGrade } from '../../features/Fleets/driverTotals';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useDownloadDriverStatementMutation,
  useGetDriversQuery,
} from '../../services/Fleets/fleetsApi';
import { formatLitres } from '../../utils/litres';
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

/** The row's texts. Litres of several grades are listed, because their sum means nothing. */
function describeTotals(driver, t) {
  const gradeTotals = sumByGrade([driver]);
  if (gradeTotals.length > 1) {
    const lines = gradeTotals.map(({ grade, left }) => {
      const fuel = t('fuel', { litres: formatLitres(left), grade: t(`grades.${grade}`) });
      return t('statuses.active', { litres: fuel });
    });
    return { subtitle: driver.isRemoved ? t('drivers.removed') : lines.join('\n') };
  }
  const [{ assigned, used, left }] = gradeTotals;
  return {
    subtitle: t('drivers.usage', { used: formatLitres(used), assigned: formatLitres(assigned) }),
    value: formatLitres(left),
    valueCaption: t(driver.isRemoved ? 'drivers.removed' : 'drivers.left'),
  };
}

function DriverRow({ driver }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();

  return (
    <RecipientRow
      recipient={driver}
      {...describeTotals(driver, t)}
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
