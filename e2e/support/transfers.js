import { callApi, createAccount } from './server';

/** Sends 5 L of a new sender's 20 L Diesel pass, to `toPhone` or as a link. */
export async function createTransfer({ toPhone, displayName = 'Farai Ncube' } = {}) {
  const sender = await createAccount({ displayName, passes: [{ grade: 'diesel', litres: 20 }] });
  const body = { passId: sender.passIds[0], litres: '5', toPhone };
  return { sender, transfer: await callApi('POST', '/transfers', { token: sender.token, body }) };
}

/** `action` is 'claim', 'decline' or 'cancel'. */
export function closeTransfer(transfer, action, { token }) {
  return callApi('POST', `/transfers/${transfer.claimToken}/${action}`, { token });
}
