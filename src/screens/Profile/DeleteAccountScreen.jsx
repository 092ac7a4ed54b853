import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  RemovalDialog,
  Screen,
  StaleDataBanner,
  Text,
} from '../../components';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import {
  useDeleteAccountMutation,
  useGetDeletionCheckQuery,
} from '../../services/Profile/profileApi';
import { formatAmount } from '../../utils/money';
import { ConsequenceList } from '../Security/ConsequenceList';
import { RestrictionBanner } from '../Security/RestrictionBanner';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionWarnings } from './DeletionWarnings';

const NO_CREDIT = '0.00';
const CONSEQUENCE_ICONS = {
  erased: 'person-remove-outline',
  signedOut: 'phone-portrait-outline',
  kept: 'receipt-outline',
};

function Consequences({ check, isCreditConfirmed, onToggleCredit }) {
  const { t } = useTranslation('profile');
  const { creditBalance } = check;

  return (
    <>
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      <DeletionWarnings check={check} />
      {creditBalance !== NO_CREDIT && (
        <ListCard>
          <ListRow
            icon="cash-outline"
            tone="warning"
            title={t('deletion.credit', { amount: formatAmount(creditBalance) })}
            subtitle={t('deletion.creditHint')}
            control="checkbox"
            isChecked={isCreditConfirmed}
            onPress={onToggleCredit}
          />
        </ListCard>
      )}
      <ConsequenceList keyPrefix="profile:deletion.consequences" icons={CONSEQUENCE_ICONS} />
    </>
  );
}

function DeleteButton({ confirmedCredit, disabledReason }) {
  const { t } = useTranslation('profile');
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('deletion.submit')}
        variant="danger"
        requiresConnection
        disabledReason={disabledReason}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalDialog
          icon="trash-outline"
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          cancelLabel={t('deletion.cancel')}
          onRemove={() => deleteAccount(confirmedCredit)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const checkQuery = useGetDeletionCheckQuery();
  const { restriction } = useSecurityStatus();
  const unsyncedCount = useUnsyncedRedemptionCount();
  // The amount, not a flag, so that a changed balance needs a new confirmation.
  const [confirmedCredit, setConfirmedCredit] = useState(NO_CREDIT);
  const check = checkQuery.data;
  const isBlocked = unsyncedCount > 0 || check?.blockers.length > 0;
  const isCreditConfirmed = [NO_CREDIT, confirmedCredit].includes(check?.creditBalance);

  function getDisabledReason() {
    if (restriction) return t('security:restriction.disabledReason');
    if (isBlocked) return t('deletion.blockedReason');
    return isCreditConfirmed ? null : t('deletion.creditReason');
  }

  return (
    <Screen
      title={t('deletion.title')}
      onRefresh={checkQuery.refetch}
      footer={
        check && (
          <DeleteButton
            confirmedCredit={isCreditConfirmed ? check.creditBalance : confirmedCredit}
            disabledReason={getDisabledReason()}
          />
        )
      }
    >
      <RestrictionBanner isForSettings />
      {check && <OfflineBanner />}
      <StaleDataBanner query={checkQuery} />
      <QueryState query={checkQuery}>
        {({ blockers, creditBalance }) =>
          isBlocked ? (
            <DeletionBlockers blockers={blockers} unsyncedCount={unsyncedCount} />
          ) : (
            <Consequences
              check={check}
              isCreditConfirmed={isCreditConfirmed}
              onToggleCredit={() =>
                setConfirmedCredit(isCreditConfirmed ? NO_CREDIT : creditBalance)
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
