import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChipGroup, ErrorBanner } from '../../components';
import { getMethodName, parseWalletPhone } from '../../features/Purchases/paymentMethods';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useAddWalletMutation } from '../../services/Purchases/purchasesApi';
import { formatPhone } from '../../utils/phone';
import { showToast } from '../../utils/toast';
import { WalletPhoneField } from './WalletPhoneField';

/** Saves a number for one of `methods`. Mount it only while it is open. */
export function AddWalletSheet({ methods, onClose }) {
  const { t } = useTranslation('purchases');
  const { data: user } = useGetMeQuery();
  const [addWallet, { error }] = useAddWalletMutation();
  const ownPhone = user && parseWalletPhone(user.phone).phone;
  const [method, setMethod] = useState(methods[0]);
  const [field, setField] = useState({ text: ownPhone ? formatPhone(ownPhone) : '' });

  const [saveWallet, isSaving] = useAsyncAction(async () => {
    const { phone, errorKey } = parseWalletPhone(field.text);
    setField({ ...field, errorKey });
    if (phone && (await addWallet({ method, walletPhone: phone })).data) {
      onClose();
      showToast({ title: t('saved.added') });
    }
  });

  return (
    <BottomSheet
      title={t('saved.addWallet')}
      isVisible
      onClose={onClose}
      footer={
        <Button
          label={t('saved.save')}
          requiresConnection
          isLoading={isSaving}
          onPress={saveWallet}
        />
      }
    >
      {methods.length > 1 && (
        <ChipGroup
          label={t('wallet.methodLabel')}
          options={methods.map((value) => ({ value, label: getMethodName(value) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      <WalletPhoneField
        label={t('phone.label')}
        method={method}
        text={field.text}
        errorKey={field.errorKey}
        onChangeText={(text) => setField({ text })}
        onSubmit={saveWallet}
      />
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
