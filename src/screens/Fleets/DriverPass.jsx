import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListCard, ListRow, PassCard, Spinner } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useDriverPassActions } from '../../features/Fleets/useDriverPassActions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRevokeDriverPassMutation } from '../../services/Fleets/fleetsApi';
import { formatLitres, formatVolume, toDecilitres } from '../../utils/litres';
import { formatShortCode } from '../../utils/shortCode';
import { showToast } from '../../utils/toast';

function ActionRow({ disabled = false, onPress, ...props }) {
  const isOnline = useIsOnline();
  const [handlePress, isPending] = useAsyncAction(onPress);

  return (
    <ListRow
      disabled={disabled || !isOnline}
      trailing={isPending && <Spinner />}
      onPress={handlePress}
      {...props}
    />
  );
}

function RevocationDialog({ pass, driver, onClose }) {
  const { t } = useTranslation('fleets');
  const { haptics } = useDevice();
  const [revokeDriverPass, { error }] = useRevokeDriverPassMutation();
  const values = { name: driver.name, litres: formatVolume(pass.remainingLitres) };

  async function confirmRevocation() {
    const { data } = await revokeDriverPass(pass.id);
    if (!data) {
      return;
    }
    const decilitres = toDecilitres(data.returnedLitres);
    if (decilitres > 0) {
      haptics.notifySuccess();
      showToast({
        type: 'success',
        title: t('revocation.done', { litres: formatLitres(decilitres) }),
      });
    } else {
      showToast({ type: 'info', title: t('revocation.nothingLeft') });
    }
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      requiresConnection
      icon="arrow-undo-outline"
      title={t('revocation.title', values)}
      message={t('revocation.message', values)}
      confirmLabel={t('revocation.confirm')}
      error={error}
      onConfirm={confirmRevocation}
      onCancel={onClose}
    />
  );
}

/** An active driver pass with its actions. */
export function DriverPass({ pass, driver }) {
  const { t } = useTranslation('fleets');
  const { resendCode, shareVoucher } = useDriverPassActions({ passId: pass.id, driver });
  const [isRevoking, setIsRevoking] = useState(false);
  const [isPrinting, setIsPrinting] = useState(false);
  // The session is restricted, which the screen's banner explains.
  const isCodeWithheld = pass.shortCode === null;

  async function confirmVoucher() {
    await shareVoucher();
    setIsPrinting(false);
  }

  return (
    <>
      <PassCard pass={{ ...pass, status: 'active' }} statusLabel={t('driver.connectedOnly')} />
      <ListCard>
        <ActionRow
          icon="chatbubble-outline"
          title={t('driver.resendCode')}
          subtitle={
            pass.shortCode && t('driver.codeHint', { code: formatShortCode(pass.shortCode) })
          }
          disabled={isCodeWithheld}
          onPress={resendCode}
        />
        <ActionRow
          icon="print-outline"
          title={t('driver.shareVoucher')}
          subtitle={t('driver.voucherHint')}
          disabled={isCodeWithheld}
          onPress={() => setIsPrinting(true)}
        />
        <ActionRow
          icon="arrow-undo-outline"
          tone="danger"
          title={t('driver.revoke')}
          onPress={() => setIsRevoking(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isPrinting}
        requiresConnection
        icon="print-outline"
        title={t('voucher.confirmTitle')}
        message={t('voucher.confirmMessage')}
        confirmLabel={t('voucher.confirm')}
        onConfirm={confirmVoucher}
        onCancel={() => setIsPrinting(false)}
      />
      {isRevoking && (
        <RevocationDialog pass={pass} driver={driver} onClose={() => setIsRevoking(false)} />
      )}
    </>
  );
}
