import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Chip, ErrorBanner, TextField } from '../../components';
import {
  getMethodName,
  mayMissPrompt,
  parseWalletPhone,
} from '../../features/Purchases/paymentMethods';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPhone } from '../../utils/phone';

function ChipGroup({ label, values, selectedValue, formatValue, onSelect }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {values.map((value) => (
        <Chip
          key={value}
          label={formatValue(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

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

  const [submit, isSubmitting] = useAsyncAction(() => {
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
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />}
    >
      {methods.length > 1 && (
        <ChipGroup
          label={t('wallet.methodLabel')}
          values={methods}
          selectedValue={method}
          formatValue={getMethodName}
          onSelect={setMethod}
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
        onSubmitEditing={() => submit()}
      />
      {suggestedPhones.length > 0 && (
        <ChipGroup
          label={t('wallet.savedLabel')}
          values={suggestedPhones}
          selectedValue={phone}
          formatValue={formatPhone}
          onSelect={(savedPhone) => changeText(formatPhone(savedPhone))}
        />
      )}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
