import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  OfflineBanner,
  PASS_CARD_HEIGHT,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useShareTransfer } from '../../features/Transfers/useShareTransfer';
import { useOpenTab } from '../../hooks/useOpenTab';
import {
  useCancelTransferMutation,
  useGetPassTransferQuery,
  useGetTransferQuery,
} from '../../services/Transfers/transfersApi';
import { TransferCard } from './TransferCard';
import { TransferDetails } from './TransferDetails';

function PendingActions({ transfer, cancelError, onCancel }) {
  const { t } = useTranslation('transfers');
  const shareTransfer = useShareTransfer();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('transfer.shareAgain')}
        icon="share-outline"
        onPress={() => shareTransfer(transfer)}
      />
      <Button
        label={t('transfer.cancel')}
        variant="secondary"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="arrow-undo-outline"
        title={t('transfer.cancelTitle')}
        message={t('transfer.cancelMessage', getFuelValues(transfer, t))}
        confirmLabel={t('transfer.cancelConfirm')}
        cancelLabel={t('transfer.cancelDismiss')}
        isDestructive
        requiresConnection
        error={cancelError}
        onConfirm={onCancel}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** `route.params` has the transfer's `token`, or a `passId` whose newest transfer to show. */
export function TransferScreen({ route }) {
  const { token, passId } = route.params;
  const { t } = useTranslation('transfers');
  const openTab = useOpenTab();
  const tokenQuery = useGetTransferQuery(token, { skip: !token });
  const passQuery = useGetPassTransferQuery(passId, { skip: Boolean(token) });
  const query = token ? tokenQuery : passQuery;
  const [cancelTransfer, cancellation] = useCancelTransferMutation();
  const transfer = cancellation.data ?? query.data;

  const footer =
    transfer?.status === 'pending' ? (
      <PendingActions
        transfer={transfer}
        cancelError={cancellation.error}
        onCancel={() => cancelTransfer(transfer.claimToken)}
      />
    ) : (
      <Button label={t('actions.done')} onPress={() => openTab('Passes')} />
    );

  return (
    <Screen title={t('transfer.title')} footer={transfer && footer} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<Skeleton count={2} height={PASS_CARD_HEIGHT} />}>
        {() => (
          <>
            <OfflineBanner />
            <StaleDataBanner query={query} />
            <TransferCard transfer={transfer} statusLabel={t(`status.${transfer.status}`)} />
            <TransferDetails transfer={transfer} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
