import {
  parseOptionalLitres,
  toDecilitres,
  toLitresInput,
  toLitresString,
} from '../../utils/litres';
import {
  EMPTY_PHONE_INPUT,
  getPhoneErrorKey,
  parsePhoneInput,
  toPhoneInput,
} from '../../utils/phone';

export const MAX_PLATE_LENGTH = 12;

const LIMIT_NAMES = ['fillLimitLitres', 'dailyLimitLitres'];
const NO_DRIVER_FIELDS = {
  plate: '',
  fillLimitLitres: null,
  dailyLimitLitres: null,
  requiresOdometer: false,
};

const toLimitText = (litres) => (litres ? toLitresInput(toDecilitres(litres)) : '');

/** `recipient` can be partial. Nothing presets `deliveryMethod`: a basic phone opens no link. */
export function toFormValues(recipient, defaultLanguage) {
  return {
    name: recipient.name ?? '',
    phone: recipient.phone ? toPhoneInput(recipient.phone) : EMPTY_PHONE_INPUT,
    deliveryMethod: recipient.deliveryMethod ?? null,
    language: recipient.language || defaultLanguage,
    isDriver: recipient.isDriver ?? Boolean(recipient.plate),
    plate: recipient.plate ?? '',
    fillLimitLitres: toLimitText(recipient.fillLimitLitres),
    dailyLimitLitres: toLimitText(recipient.dailyLimitLitres),
    requiresOdometer: recipient.requiresOdometer ?? false,
  };
}

/** Returns `{body}`, or `{errorKeys}` by field. The server normalizes and checks the plate. */
export function parseRecipientForm(values) {
  const body = { ...values, name: values.name.trim(), phone: parsePhoneInput(values.phone) };
  const errorKeys = {
    ...(!body.name && { name: 'recipient.nameRequired' }),
    ...(!body.phone && { phone: getPhoneErrorKey(values.phone) }),
    ...(!body.deliveryMethod && { deliveryMethod: 'delivery.required' }),
  };
  if (values.isDriver) {
    for (const name of LIMIT_NAMES) {
      const { decilitres, errorKey } = parseOptionalLitres(values[name]);
      body[name] = decilitres ? toLitresString(decilitres) : null;
      if (errorKey) {
        errorKeys[name] = errorKey;
      }
    }
  } else {
    Object.assign(body, NO_DRIVER_FIELDS);
  }
  return Object.keys(errorKeys).length > 0 ? { errorKeys } : { body };
}

/** The fields of `body` that the user edited, so that saving undoes no edit from another phone. */
export function pickEditedFields(body, values, initialValues) {
  const isEdited = (name) => values[name] !== initialValues[name];
  return {
    ...Object.fromEntries(Object.entries(body).filter(([name]) => isEdited(name))),
    ...(isEdited('isDriver') && !values.isDriver && NO_DRIVER_FIELDS),
  };
}
