import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveRecipientMutation } from '../../services/Fleets/fleetsApi';
import { getErrorText } from '../../utils/errorText';
import { MAX_NAME_LENGTH } from '../../utils/names';
import { toPhoneInput } from '../../utils/phone';
import { parseRecipientForm, pickEditedFields, toFormValues } from './recipientForm';

/**
 * The state of a form that edits `recipient`, or adds one if it has no `id`.
 * `submitRecipient()` resolves to the saved recipient, or to undefined after an error.
 */
export function useRecipientForm(recipient = {}) {
  const { t, i18n } = useTranslation('fleets');
  const [saveRecipient, { error, isLoading, reset }] = useSaveRecipientMutation();
  const [initialValues] = useState(() => toFormValues(recipient, i18n.language));
  const [values, setValues] = useState(initialValues);
  const [errorKeys, setErrorKeys] = useState({});

  function changeValues(changes) {
    setValues({ ...values, ...changes });
    setErrorKeys({});
    // reset() would also end `isSaving`.
    if (!isLoading) {
      reset();
    }
  }

  function applyContact({ name, phone }) {
    changeValues({ name: (name ?? '').slice(0, MAX_NAME_LENGTH), phone: toPhoneInput(phone) });
  }

  async function submitRecipient() {
    const form = parseRecipientForm(values);
    setErrorKeys(form.errorKeys ?? {});
    if (!form.body) {
      return undefined;
    }
    const fields = recipient.id ? pickEditedFields(form.body, values, initialValues) : form.body;
    return (await saveRecipient({ id: recipient.id, ...fields })).data;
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

  return {
    values,
    changeValues,
    applyContact,
    submitRecipient,
    getFieldError,
    error,
    hasFieldError: Object.keys(values).some(getFieldError),
    hasChanges: values !== initialValues,
    isSaving: isLoading,
  };
}
