import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OTP_LENGTH, OtpField, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { formatWalletPhone } from '../../features/Purchases/paymentMethods';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isOutcomeUnknown } from '../../services/apiError';
import { useSubmitPaymentCodeMutation } from '../../services/Purchases/purchasesApi';
import { getErrorText } from '../../utils/errorText';
import { formatAmount } from '../../utils/money';
import { PendingPayment } from './PendingPayment';
import { WaitStep } from './WaitingSteps';

function OtpForm({ purchase, error, onErrorChange }) {
  const { t } = useTranslation('purchases');
  const { haptics } = useDevice();
  const [submitPaymentCode] = useSubmitPaymentCodeMutation();
  const fieldRef = useRef(null);
  const [code, setCode] = useState('');
  const { otpReference } = purchase.nextAction;

  // SMS autofill can fill the field, so only the button debits the wallet.
  const [submitCode, isSubmitting] = useAsyncAction(async () => {
    onErrorChange(null);
    const result = await submitPaymentCode({ purchaseId: purchase.id, code });
    if (result.error) {
      haptics.notifyError();
      if (!isOutcomeUnknown(result.error)) {
        fieldRef.current?.clear();
      }
      onErrorChange(result.error);
    }
  });

  function changeCode(text) {
    setCode(text);
    onErrorChange(null);
  }

  return (
    <PendingPayment
      purchase={purchase}
      title={t('otp.title')}
      message={t(otpReference ? 'otp.message' : 'otp.unacknowledgedMessage', {
        phone: formatWalletPhone(purchase),
      })}
      showsLeaveHint={false}
      footer={
        <Button
          label={t('buy.payAmount', { amount: formatAmount(purchase.chargeAmount) })}
          requiresConnection
          isLoading={isSubmitting}
          disabled={code.length < OTP_LENGTH}
          onPress={submitCode}
        />
      }
    >
      <OtpField
        ref={fieldRef}
        label={t('otp.fieldLabel')}
        error={error && getErrorText(error)}
        onChange={changeCode}
      />
      {otpReference && (
        <Text variant="secondary" color="textSecondary" className="pb-2 text-center">
          {t('otp.reference', { reference: otpReference })}
        </Text>
      )}
    </PendingPayment>
  );
}

/** Polling replaces the form while O'Mari checks a code, so `error` must outlive the form. */
export function OtpStep({ purchase }) {
  const [error, setError] = useState(null);

  return purchase.nextAction.type === 'wait' ? (
    <WaitStep purchase={purchase} />
  ) : (
    <OtpForm purchase={purchase} error={error} onErrorChange={setError} />
  );
}
