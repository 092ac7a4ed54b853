import { callApi, createAccount, createPhoneNumber } from './server';

/** Saves a recipient with a new number for each `{name, plate}`. */
export async function createRecipients({ token }, people) {
  const recipients = [];
  for (const person of people) {
    const body = { ...person, phone: createPhoneNumber() };
    recipients.push(await callApi('POST', '/recipients', { token, body }));
  }
  return recipients;
}

export function createFleetOwner(attributes) {
  return createAccount({
    displayName: 'Rudo Marufu',
    passes: [{ grade: 'diesel', litres: 1000 }],
    ...attributes,
  });
}
