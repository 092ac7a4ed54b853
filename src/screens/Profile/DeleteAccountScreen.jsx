import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ListCard, ListRow, QueryState, Screen, Text } from '../../components';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import {
  useDeleteAccountMutation,
  useGetDeletionCheckQuery,
} from '../../services/Profile/profileApi';
import { signedOut } from '../../state/sessionSlice';
import { formatMoney, toCents } from '../../utils/money';
import { DeletionBlockers } from './DeletionBlockers';
import { RemovalDialog } from './RemovalDialog';

const NO_CREDIT = '0.00';
const CONSEQUENCE_ICONS = {
  erased: 'person-remove-outline',
  signedOut: 'phone-portrait-outline',
  kept: 'receipt-outline',
};

function Consequences({ creditBalance, isCreditConfirmed, onToggleCredit }) {
  const { t } = useTranslation('profile');

  return (
    <>
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      {creditBalance !== NO_CREDIT && (
        <ListCard>
          <ListRow
            icon="cash-outline"
            tone="warning"
            title={t('deletion.credit', { amount: formatMoney(toCents(creditBalance)) })}
            subtitle={t('deletion.creditHint')}
            control="checkbox"
            isChecked={isCreditConfirmed}
            onPress={onToggleCredit}
          />
        </ListCard>
      )}
      <ListCard>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`deletion.consequences.${name}.title`)}
            subtitle={t(`deletion.consequences.${name}.hint`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function DeleteButton({ confirmedCredit, disabledReason }) {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndSignOut() {
    const result = await deleteAccount(confirmedCredit);
    if (!result.error) {
      dispatch(signedOut());
    }
    return result;
  }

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
          successMessage={t('deletion.done')}
          onRemove={deleteAndSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const checkQuery = useGetDeletionCheckQuery();
  const unsyncedCount = useUnsyncedRedemptionCount();
  // The amount, not a flag, so that a changed balance needs a new confirmation.
  const [confirmedCredit, setConfirmedCredit] = useState(NO_CREDIT);
  const check = checkQuery.data;
  const isBlocked = unsyncedCount > 0 || check?.blockers.length > 0;
  const isCreditConfirmed = [NO_CREDIT, confirmedCredit].includes(check?.creditBalance);

  function getDisabledReason() {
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
      <QueryState query={checkQuery}>
        {({ blockers, creditBalance }) =>
          isBlocked ? (
            <DeletionBlockers blockers={blockers} unsyncedCount={unsyncedCount} />
          ) : (
            <Consequences
              creditBalance={creditBalance}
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
