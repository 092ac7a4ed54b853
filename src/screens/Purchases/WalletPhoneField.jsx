import { useTranslation } from 'react-i18next';

import { ChipGroup, TextField } from '../../components';
import { mayMissPrompt, parseWalletPhone } from '../../features/Purchases/paymentMethods';
import { formatPhone } from '../../utils/phone';

export function WalletPhoneField({
  label,
  method,
  text,
  errorKey,
  savedPhones = [],
  onChangeText,
  onSubmit,
}) {
  const { t } = useTranslation('purchases');
  const { phone } = parseWalletPhone(text);

  return (
    <>
      <TextField
        label={label}
        placeholder={t('wallet.placeholder')}
        inputMode="tel"
        autoComplete="tel"
        selectTextOnFocus
        value={text}
        error={errorKey && t(errorKey)}
        hint={mayMissPrompt(method, phone) && t('wallet.notEconet')}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
      />
      {savedPhones.some((savedPhone) => savedPhone !== phone) && (
        <ChipGroup
          label={t('wallet.savedLabel')}
          options={savedPhones.map((value) => ({ value, label: formatPhone(value) }))}
          value={phone}
          onChange={(savedPhone) => onChangeText(formatPhone(savedPhone))}
        />
      )}
    </>
  );
}
