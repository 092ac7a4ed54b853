import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, ErrorBanner, PhoneField, Screen, TextField } from '../../components';
import {
  MAX_PLATE_LENGTH,
  parseRecipientForm,
  toFormValues,
} from '../../features/Fleets/recipientForm';
import { useSaveRecipientMutation } from '../../services/Fleets/fleetsApi';
import { getErrorText } from '../../utils/errorText';
import { MAX_NAME_LENGTH } from '../../utils/names';
import { toPhoneInput } from '../../utils/phone';
import { showToast } from '../../utils/toast';
import { ContactPicker } from '../Transfers/ContactPicker';
import { RemoveRecipientRow } from './RemoveRecipientRow';

/** Adds a recipient, or edits `route.params.recipient`. */
export function RecipientScreen({ navigation, route }) {
  const { t } = useTranslation('fleets');
  const recipient = route.params?.recipient;
  const [saveRecipient, { error, reset }] = useSaveRecipientMutation();
  const [initialValues] = useState(() => toFormValues(recipient));
  const [values, setValues] = useState(initialValues);
  const [errorKeys, setErrorKeys] = useState({});
  const [isFinished, setIsFinished] = useState(false);

  // An effect, so that the screen closes only after its DiscardGuard is off.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function changeValues(changes) {
    setValues({ ...values, ...changes });
    setErrorKeys({});
    reset();
  }

  function pickContact({ name, phone }) {
    changeValues({ name: (name ?? '').slice(0, MAX_NAME_LENGTH), phone: toPhoneInput(phone) });
  }

  async function submitForm() {
    const form = parseRecipientForm(values);
    setErrorKeys(form.errorKeys ?? {});
    const result = form.body && (await saveRecipient({ id: recipient?.id, ...form.body }));
    if (result?.data) {
      showToast({ type: 'success', title: t('recipient.saved', { name: result.data.name }) });
      setIsFinished(true);
    }
  }

  function getFieldError(name) {
    if (errorKeys[name]) {
      return t(errorKeys[name]);
    }
    const message = error?.fields?.[name];
    if (message && name === 'plate') {
      return t('recipient.plateInvalid');
    }
    return message && getErrorText({ ...error, fields: { [name]: message } });
  }

  const hasFieldError = Object.keys(values).some(getFieldError);

  return (
    <Screen
      title={t(recipient ? 'recipient.edit' : 'recipient.add')}
      footer={
        <>
          {!hasFieldError && <ErrorBanner error={error} />}
          <Button label={t('recipient.save')} requiresConnection onPress={submitForm} />
        </>
      }
    >
      {!recipient && <ContactPicker onPick={pickContact} />}
      <TextField
        label={t('recipient.name')}
        error={getFieldError('name')}
        value={values.name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        onChangeText={(name) => changeValues({ name })}
      />
      <PhoneField
        hint={t('recipient.phoneHint')}
        error={getFieldError('phone')}
        value={values.phone}
        autoComplete="off"
        onChange={(phone) => changeValues({ phone })}
      />
      <TextField
        label={t('recipient.plate')}
        hint={t('recipient.plateHint')}
        error={getFieldError('plate')}
        value={values.plate}
        maxLength={MAX_PLATE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(plate) => changeValues({ plate })}
        onSubmitEditing={submitForm}
      />
      {recipient && (
        <RemoveRecipientRow recipient={recipient} onRemoved={() => setIsFinished(true)} />
      )}
      <DiscardGuard hasInput={values !== initialValues && !isFinished} />
    </Screen>
  );
}
