import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard, ListRow, SectionHeader, Text, TextLink } from '../../components';
import {
  outcomesDismissed,
  selectOutcomesDismissedAt,
} from '../../features/Transfers/transfersSlice';
import {
  getOfferValues,
  getOutcomeName,
  getOutcomeValues,
} from '../../features/Transfers/transferText';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useGetIncomingTransfersQuery,
  useGetTransferOutcomesQuery,
} from '../../services/Transfers/transfersApi';
import { formatDateTime, formatRelativeDateTime } from '../../utils/dates';

const MAX_ROW_COUNT = 3;

function IncomingTransfers() {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const { data: transfers = [] } = useGetIncomingTransfersQuery();

  if (transfers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('notices.incoming')} />
      <ListCard>
        {transfers.slice(0, MAX_ROW_COUNT).map((transfer) => (
          <ListRow
            key={transfer.id}
            icon="gift-outline"
            title={t('notices.incomingRow', getOfferValues(transfer, t))}
            subtitle={t('notices.claimBy', {
              date: formatDateTime(transfer.expiresAt),
            })}
            control="chevron"
            onPress={() => navigation.navigate('Claim', { token: transfer.claimToken })}
          />
        ))}
        {transfers.length > MAX_ROW_COUNT && (
          <Text variant="secondary" color="textSecondary" className="py-3">
            {t('notices.moreIncoming', { transferCount: transfers.length - MAX_ROW_COUNT })}
          </Text>
        )}
      </ListCard>
    </>
  );
}

function TransferOutcomes() {
  const { t } = useTranslation('transfers');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useServerTime();
  const dismissedAt = useSelector(selectOutcomesDismissedAt);
  const { data = [] } = useGetTransferOutcomesQuery();
  const transfers = data.filter(({ closedAt }) => Date.parse(closedAt) > dismissedAt);

  if (transfers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('notices.outcomes')}
        actionLabel={t('notices.dismiss')}
        onAction={() => dispatch(outcomesDismissed(Date.parse(transfers[0].closedAt)))}
      />
      <ListCard>
        {transfers.slice(0, MAX_ROW_COUNT).map((transfer) => (
          <ListRow
            key={transfer.id}
            icon={transfer.status === 'claimed' ? 'checkmark' : 'arrow-undo-outline'}
            tone={transfer.status === 'claimed' ? 'accent' : 'warning'}
            title={t(`notices.outcome.${getOutcomeName(transfer)}`, getOutcomeValues(transfer, t))}
            subtitle={formatRelativeDateTime(transfer.closedAt, now)}
            control="chevron"
            onPress={() => navigation.navigate('Transfer', { token: transfer.claimToken })}
          />
        ))}
        {transfers.length > MAX_ROW_COUNT && (
          <TextLink label={t('notices.moreOutcomes')} onPress={() => openTab('Activity')} />
        )}
      </ListCard>
    </>
  );
}

/** For Passes: fuel that waits for the user, and what became of fuel that they sent. */
export function TransferNotices() {
  return (
    <>
      <IncomingTransfers />
      <TransferOutcomes />
    </>
  );
}
