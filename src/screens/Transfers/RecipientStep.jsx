import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, PhoneField, Screen } from '../../components';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { MAX_NAME_LENGTH } from '../../utils/names';
import { getPhoneErrorKey, parsePhoneInput, toPhoneInput } from '../../utils/phone';
import { SavedRecipients } from '../Fleets/SavedRecipients';
import { ContactPicker } from './ContactPicker';

/**
 * `onSelect` gets a saved recipient, or `{}` for a link. `onSelectNewPerson` gets `{name, phone}`,
 * where a typed number has no name.
 */
export function RecipientStep({
  pass,
  litres,
  phoneInput,
  onChangePhoneInput,
  onSelectNewPerson,
  onSelect,
}) {
  const { t } = useTranslation('transfers');
  const { data: user } = useGetMeQuery();
  const { data: savedRecipients = [] } = useGetRecipientsQuery();
  const [errorKey, setErrorKey] = useState(null);

  function selectRecipient({ name, phone }) {
    const savedRecipient = savedRecipients.find((recipient) => recipient.phone === phone);
    if (!phone) {
      setErrorKey(getPhoneErrorKey(phoneInput));
    } else if (phone === user?.phone) {
      onChangePhoneInput(toPhoneInput(phone));
      setErrorKey('send.ownNumber');
    } else if (savedRecipient?.deliveryMethod) {
      onSelect(savedRecipient);
    } else {
      onSelectNewPerson(savedRecipient ?? { name: name?.slice(0, MAX_NAME_LENGTH), phone });
    }
  }

  function changePhoneInput(input) {
    setErrorKey(null);
    onChangePhoneInput(input);
  }

  const submitPhone = () => selectRecipient({ phone: parsePhoneInput(phoneInput) });

  return (
    <Screen
      overline={t('fuel', getFuelValues({ litres, grade: pass.grade }, t))}
      title={t('send.recipientTitle')}
      footer={<Button label={t('continue')} requiresConnection onPress={submitPhone} />}
    >
      <PhoneField
        label={t('send.phone')}
        error={errorKey && t(errorKey)}
        autoComplete="off"
        value={phoneInput}
        onChange={changePhoneInput}
        onSubmitEditing={submitPhone}
      />
      <SavedRecipients onPick={selectRecipient} />
      <ContactPicker onPick={selectRecipient} />
      <ListCard>
        <ListRow
          icon="logo-whatsapp"
          title={t('send.whatsApp')}
          subtitle={t('send.whatsAppHint')}
          control="chevron"
          onPress={() => onSelect({})}
        />
      </ListCard>
    </Screen>
  );
}
