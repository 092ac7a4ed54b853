import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Screen } from '../../components';
import { useRecipientForm } from '../../features/Fleets/useRecipientForm';
import { formatPhone } from '../../utils/phone';
import { DeliveryMethodField, LanguageField, NameField } from '../Fleets/RecipientFields';

/** Asks how `person` gets fuel. It saves them, unless they use the app and are given no name. */
export function DeliveryStep({ person, onContinue }) {
  const { t } = useTranslation('transfers');
  const form = useRecipientForm(person);
  const { name, deliveryMethod, language } = form.values;
  const isNameOptional = deliveryMethod === 'app' && !person.id;

  async function submitForm() {
    const isUnsaved = isNameOptional && !name.trim();
    const recipient = isUnsaved
      ? { phone: person.phone, deliveryMethod, language }
      : await form.submitRecipient();
    if (recipient) {
      onContinue(recipient);
    }
  }

  return (
    <Screen
      overline={formatPhone(person.phone)}
      title={t('send.deliveryTitle')}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button
            label={t('continue')}
            requiresConnection
            disabledReason={deliveryMethod ? undefined : t('fleets:delivery.required')}
            onPress={submitForm}
          />
        </>
      }
    >
      <DeliveryMethodField form={form} />
      <NameField
        form={form}
        label={t(isNameOptional ? 'send.theirNameOptional' : 'send.theirName')}
        hint={t('send.theirNameHint')}
      />
      <LanguageField form={form} />
    </Screen>
  );
}
