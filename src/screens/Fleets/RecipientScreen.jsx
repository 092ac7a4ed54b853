import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, Screen } from '../../components';
import { useRecipientForm } from '../../features/Fleets/useRecipientForm';
import { showToast } from '../../utils/toast';
import { ContactPicker } from '../Transfers/ContactPicker';
import { DriverFields, FormError, PersonFields } from './RecipientFields';
import { RemoveRecipientRow } from './RemoveRecipientRow';

/** Adds a recipient, or edits `route.params.recipient`: with `isForLimits`, only as a driver. */
export function RecipientScreen({ navigation, route }) {
  const { t } = useTranslation('fleets');
  const { recipient, isForLimits = false } = route.params ?? {};
  const editTitleKey = isForLimits ? 'limits.title' : 'recipient.edit';
  const form = useRecipientForm(recipient);
  const [isFinished, setIsFinished] = useState(false);

  // An effect, so that the screen closes only after its DiscardGuard is off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function submitForm() {
    const savedRecipient = await form.submitRecipient();
    if (savedRecipient) {
      showToast({ type: 'success', title: t('recipient.saved', { name: savedRecipient.name }) });
      setIsFinished(true);
    }
  }

  return (
    <Screen
      overline={isForLimits ? recipient.name : undefined}
      title={t(recipient ? editTitleKey : 'recipient.add')}
      footer={
        <>
          <FormError form={form} />
          <Button label={t('recipient.save')} requiresConnection onPress={submitForm} />
        </>
      }
    >
      {!recipient && <ContactPicker onPick={form.applyContact} />}
      {!isForLimits && <PersonFields form={form} />}
      <DriverFields form={form} />
      {recipient && !isForLimits && (
        <RemoveRecipientRow recipient={recipient} onRemoved={() => setIsFinished(true)} />
      )}
      <DiscardGuard hasInput={form.hasChanges && !isFinished} isSaving={form.isSaving} />
    </Screen>
  );
}
