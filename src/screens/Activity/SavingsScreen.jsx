import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconCircle,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { describeSaving } from '../../features/Activity/savingText';
import { useMonthTotals } from '../../features/Activity/useMonthTotals';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { formatMoney, toCents } from '../../utils/money';
import { MonthCard } from './MonthCard';

const CHART_HEIGHT = 180;
const SHORT_CHART_HEIGHT = 110;

const formatAbsoluteAmount = (amount) => formatMoney(Math.abs(toCents(amount)));

function listFigures({ pumpValue, cost, saved }, t) {
  return [
    { label: t('savings.pumpValue'), value: formatAbsoluteAmount(pumpValue) },
    { label: t('savings.cost'), value: formatAbsoluteAmount(cost) },
    {
      label: t(toCents(saved) < 0 ? 'savings.extra' : 'savings.saved'),
      value: formatAbsoluteAmount(saved),
    },
  ];
}

function TotalCard({ savings: { fillCount, pumpValue, cost, saved } }) {
  const { t } = useTranslation('activity');
  const { icon, tone } = describeSaving(toCents(saved), 'total', t);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="secondary" color="textSecondary">
            {t(toCents(saved) < 0 ? 'savings.extraSoFar' : 'savings.savedSoFar')}
          </Text>
          <Text variant="quantity" color={tone === 'neutral' ? 'text' : tone}>
            {formatAbsoluteAmount(saved)}
          </Text>
        </View>
        <IconCircle name={icon} tone={tone} size={56} />
      </View>
      <Text color="textSecondary">
        {t('savings.summary', {
          count: fillCount,
          pumpValue: formatAbsoluteAmount(pumpValue),
          cost: formatAbsoluteAmount(cost),
        })}
      </Text>
    </Card>
  );
}

function NoSavings() {
  const { t } = useTranslation('activity');
  const openTab = useOpenTab();

  return (
    <EmptyState icon="trending-up" title={t('savings.emptyTitle')} message={t('savings.method')}>
      <Button label={t('empty.action')} requiresConnection onPress={() => openTab('Buy')} />
    </EmptyState>
  );
}

export function SavingsScreen() {
  const { t } = useTranslation('activity');
  const userQuery = useGetMeQuery();
  const chartHeight = useIsShortScreen() ? SHORT_CHART_HEIGHT : CHART_HEIGHT;
  const [monthsAgo, setMonthsAgo] = useState(0);
  const { month, query: totalsQuery } = useMonthTotals({ monthsAgo });

  return (
    <Screen
      title={t('savings.title')}
      onRefresh={() => Promise.all([userQuery.refetch(), totalsQuery.refetch()])}
    >
      {userQuery.data && <OfflineBanner />}
      <StaleDataBanner query={userQuery} otherQueries={[totalsQuery]} />
      <QueryState query={userQuery} skeleton={<Skeleton count={2} height={180} />}>
        {({ savings }) =>
          !savings?.fillCount ? (
            <NoSavings />
          ) : (
            <>
              <TotalCard savings={savings} />
              <MonthCard
                query={totalsQuery}
                month={month}
                monthsAgo={monthsAgo}
                chart={{ label: t('savings.chart'), field: 'saved', height: chartHeight }}
                listFigures={(totals) => listFigures(totals, t)}
                onChange={setMonthsAgo}
              />
              <Text variant="secondary" color="textSecondary" className="px-1">
                {t('savings.method')}
              </Text>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
