import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, TextLink } from '../../components';

export const isUnconfirmedPayment = (error) => error?.code === 'earlier_payment_unconfirmed';

/** Asks before a second payment, when `error` says that an earlier one can still go through. */
export function UnconfirmedPaymentDialog({ error, onConfirm, onCancel }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { purchaseId, isPending } = error?.details ?? {};

  function openEarlierPayment() {
    onCancel();
    navigation.navigate('Payment', { purchaseId });
  }

  return (
    <ConfirmDialog
      isVisible={isUnconfirmedPayment(error)}
      tone="warning"
      title={t('failure.unconfirmed.title')}
      message={t(`failure.unconfirmed.${isPending ? 'pendingMessage' : 'message'}`)}
      confirmLabel={t('failure.unconfirmed.confirm')}
      cancelLabel={t('failure.unconfirmed.wait')}
      requiresConnection
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {isPending && (
        <TextLink
          label={t('failure.unconfirmed.view')}
          className="self-center"
          onPress={openEarlierPayment}
        />
      )}
    </ConfirmDialog>
  );
}
