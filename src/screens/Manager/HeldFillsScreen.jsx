import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  BottomSheet,
  ListCard,
  ListRow,
  OfflineBanner,
  PagedCardList,
  Screen,
  Text,
} from '../../components';
import { formatAttendantName, formatFillTitle } from '../../features/Manager/managerText';
import { useGetHeldFillsInfiniteQuery } from '../../services/Manager/managerApi';
import { flattenPages } from '../../services/pagination';
import { formatDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { FillDetails } from './FillDetails';
import { ManagedStationGuard } from './ManagedStationGuard';

const OUTCOME_TONES = {
  waiting: 'warning',
  approved: 'accent',
  partly_approved: 'warning',
  declined: 'danger',
  reversed: 'neutral',
};

/** Opens a station's held fills or, with `statementId`, one statement's. */
export function HeldFillsLink({ stationId, statementId, subtitle }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        icon="hourglass-outline"
        tone="warning"
        title={t('held.title')}
        subtitle={subtitle}
        control="chevron"
        onPress={() => navigation.navigate('HeldFills', { stationId, statementId })}
      />
    </ListCard>
  );
}

function HeldFillSheet({ fill, onClose }) {
  const { t } = useTranslation('manager');

  return (
    <BottomSheet isVisible title={formatFillTitle(fill.litres, fill.grade)} onClose={onClose}>
      <Banner
        tone={OUTCOME_TONES[fill.outcome]}
        title={`${t(`held.outcomes.${fill.outcome}`)}.`}
        message={t(`held.reasons.${fill.conflictReason}`)}
      />
      <FillDetails
        fill={fill}
        rows={[{ label: t('held.payable'), value: formatVolume(fill.payableLitres) }]}
      />
    </BottomSheet>
  );
}

function HeldFillList({ route }) {
  const { t } = useTranslation('manager');
  const query = useGetHeldFillsInfiniteQuery(route.params);
  const [openFillId, setOpenFillId] = useState(null);
  const openFill = flattenPages(query.data).find(({ id }) => id === openFillId);

  return (
    <Screen title={t('held.title')} isScrollable={false}>
      <PagedCardList
        query={query}
        header={
          <>
            <OfflineBanner />
            <Text variant="secondary" color="textSecondary">
              {t('held.explanation')}
            </Text>
          </>
        }
        renderRow={(fill) => (
          <ListRow
            title={formatFillTitle(fill.litres, fill.grade)}
            subtitle={`${formatDateTime(fill.redeemedAt)}\n${formatAttendantName(fill)}`}
            trailing={
              <Badge
                tone={OUTCOME_TONES[fill.outcome]}
                label={t(`held.outcomes.${fill.outcome}`)}
              />
            }
            control="chevron"
            onPress={() => setOpenFillId(fill.id)}
          />
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          title: t('held.empty.title'),
          message: t('held.empty.message'),
        }}
      />
      {openFill && <HeldFillSheet fill={openFill} onClose={() => setOpenFillId(null)} />}
    </Screen>
  );
}

export function HeldFillsScreen({ route }) {
  return (
    <ManagedStationGuard stationId={route.params.stationId}>
      <HeldFillList route={route} />
    </ManagedStationGuard>
  );
}
