import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChipGroup, ErrorBanner, TextField } from '../../components';
import {
  getMethodName,
  mayMissPrompt,
  parseWalletPhone,
} from '../../features/Purchases/paymentMethods';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPhone } from '../../utils/phone';

/** Asks for a wallet number, and for one of `methods`. Mount it only while it is open. */
export function WalletSheet({
  title,
  methods,
  initialPhone,
  suggestedPhones = [],
  submitLabel,
  error,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation('purchases');
  const [method, setMethod] = useState(methods[0]);
  const [text, setText] = useState(initialPhone ? formatPhone(initialPhone) : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { phone, errorKey } = parseWalletPhone(text);

  const [submitWallet, isSubmitting] = useAsyncAction(() => {
    setIsSubmitted(true);
    return phone && onSubmit({ method, walletPhone: phone });
  });

  function changeText(newText) {
    setText(newText);
    setIsSubmitted(false);
  }

  return (
    <BottomSheet
      title={title}
      isVisible
      onClose={onClose}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitWallet} />}
    >
      {methods.length > 1 && (
        <ChipGroup
          label={t('wallet.methodLabel')}
          options={methods.map((value) => ({ value, label: getMethodName(value) }))}
          value={method}
          onChange={setMethod}
        />
      )}
      <TextField
        label={t('phone.label')}
        placeholder={t('wallet.placeholder')}
        inputMode="tel"
        autoComplete="tel"
        selectTextOnFocus
        value={text}
        error={isSubmitted && errorKey && t(errorKey)}
        hint={mayMissPrompt(method, phone) && t('wallet.notEconet')}
        onChangeText={changeText}
        onSubmitEditing={() => submitWallet()}
      />
      {suggestedPhones.length > 0 && (
        <ChipGroup
          label={t('wallet.savedLabel')}
          options={suggestedPhones.map((value) => ({ value, label: formatPhone(value) }))}
          value={phone}
          onChange={(savedPhone) => changeText(formatPhone(savedPhone))}
        />
      )}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
