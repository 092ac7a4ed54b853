import { useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { parsePhone } from '../../utils/phone';

const IDLE = { status: 'idle' };

/** A contact's valid numbers in E.164 format. One saved twice, as chat apps do, is listed once. */
function listValidPhones(contact) {
  const phones = contact.phones.map(({ label, number }) => ({ label, phone: parsePhone(number) }));
  return phones.filter(
    ({ phone }, index) => phone && phones.findIndex((other) => other.phone === phone) === index,
  );
}

/**
 * Asks for the permission, opens the phone's picker and calls `onPick({name, phone})`.
 * `state.status` is 'idle', 'denied' (with `canAskAgain`), 'noNumber', 'failed', or 'choosing'
 * (with `name` and `phones`, until `choosePhone(phone)`).
 */
export function useContactPicker(onPick) {
  const { contacts } = useDevice();
  const [state, setState] = useState(IDLE);

  async function readContact() {
    const { status, canAskAgain } = await contacts.requestPermission();
    if (status !== 'granted') {
      return { status: 'denied', canAskAgain };
    }
    const contact = await contacts.pickContact();
    if (!contact) {
      return IDLE;
    }
    const phones = listValidPhones(contact);
    return { status: phones.length > 0 ? 'choosing' : 'noNumber', name: contact.name, phones };
  }

  function finishPicking(name, phone) {
    setState(IDLE);
    onPick({ name, phone });
  }

  async function openPicker() {
    const result = await readContact().catch(() => ({ status: 'failed' }));
    if (result.phones?.length === 1) {
      finishPicking(result.name, result.phones[0].phone);
    } else {
      setState(result);
    }
  }

  return { state, openPicker, choosePhone: (phone) => finishPicking(state.name, phone) };
}
