import { waitFor } from '@testing-library/react-native';

import { apiServer } from '../../../dev/testing/apiServer';
import { SHORT_CODE } from '../../../dev/testing/attendant';
import { holdNextLookup, startLinkedPhone, startPhone } from '../../../dev/testing/attendantStore';
import { closeFill, closeFinishedFill, startTypedFill } from './activeFill';

const getLookupId = () => apiServer.listRequests('POST', '/redemptions/lookup')[0].body.id;
const listCancellations = (id) => apiServer.listRequests('DELETE', `/reservations/${id}`);

describe('the reservation', () => {
  test('is cancelled when the form closes with no fill', async () => {
    const phone = await startLinkedPhone();
    const { id } = await phone.scanCode();

    phone.dispatch(closeFill());

    await waitFor(() => expect(listCancellations(id)).toHaveLength(1));
  });

  test('is not cancelled when a recorded fill closes', async () => {
    const phone = await startLinkedPhone();

    const { id } = await phone.submitRedemption(80);
    await phone.waitForSync();

    expect(listCancellations(id)).toEqual([]);
  });

  test('is cancelled for a typed code that the attendant gave up on', async () => {
    const phone = await startLinkedPhone();

    await phone.dispatch(startTypedFill(SHORT_CODE, () => true));

    await waitFor(() => expect(listCancellations(getLookupId())).toHaveLength(1));
  });

  test('is cancelled on reconnection after a typed look-up whose response was lost', async () => {
    const phone = await startLinkedPhone();
    apiServer.dropNextResponse('POST', '/redemptions/lookup');
    await phone.dispatch(startTypedFill(SHORT_CODE, () => false));

    await phone.fetchUser();

    await waitFor(() => expect(listCancellations(getLookupId())).not.toEqual([]));
  });

  test('is cancelled after a restart during a typed look-up', async () => {
    const phone = await startLinkedPhone();
    const releaseLookup = holdNextLookup();
    phone.dispatch(startTypedFill(SHORT_CODE, () => false));
    await waitFor(getLookupId);

    (await startPhone()).dispatch(closeFinishedFill());

    await waitFor(() => expect(listCancellations(getLookupId())).not.toEqual([]));
    releaseLookup();
  });

  test('is cancelled on reconnection after the form closed offline', async () => {
    const phone = await startLinkedPhone();
    const { id } = await phone.scanCode();
    phone.setIsOnline(false);
    phone.dispatch(closeFill());

    phone.setIsOnline(true);
    await phone.fetchUser();

    await waitFor(() => expect(listCancellations(id)).not.toEqual([]));
  });

  test('of a typed code survives a restart while the pump runs', async () => {
    const phone = await startLinkedPhone();
    await phone.dispatch(startTypedFill(SHORT_CODE, () => false));

    const restartedPhone = await startPhone();
    restartedPhone.dispatch(closeFinishedFill());
    await restartedPhone.fetchUser();

    expect(listCancellations(getLookupId())).toEqual([]);
  });
});
