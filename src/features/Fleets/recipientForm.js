import {
  EMPTY_PHONE_INPUT,
  getPhoneErrorKey,
  parsePhoneInput,
  toPhoneInput,
} from '../../utils/phone';

export const MAX_PLATE_LENGTH = 12;

export function toFormValues(recipient) {
  return {
    name: recipient?.name ?? '',
    phone: recipient ? toPhoneInput(recipient.phone) : EMPTY_PHONE_INPUT,
    plate: recipient?.plate ?? '',
  };
}

/** Returns `{body}`, or `{errorKeys}` by field. The server normalizes and checks the plate. */
export function parseRecipientForm(values) {
  const body = {
    name: values.name.trim(),
    phone: parsePhoneInput(values.phone),
    plate: values.plate,
  };
  const errorKeys = {
    ...(!body.name && { name: 'recipient.nameRequired' }),
    ...(!body.phone && { phone: getPhoneErrorKey(values.phone) }),
  };
  return Object.keys(errorKeys).length > 0 ? { errorKeys } : { body };
}
