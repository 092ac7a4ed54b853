import { waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import { buildRecord } from '../../../dev/testing/attendant';
import { startLinkedPhone } from '../../../dev/testing/attendantStore';
import { selectOfflineSettings } from './attendantSlice';
import { updateRecords } from './redemptionLog';
import { syncQueue } from './syncQueue';

/** Syncs the user's fill and a colleague's, on a phone that has not learned of the removal. */
async function syncAfterRemoval() {
  const phone = await startLinkedPhone();
  const { user } = apiServer.database;
  const records = [user.id, crypto.randomUUID()].map((attendantId) => buildRecord({ attendantId }));
  await phone.dispatch(updateRecords(() => records));
  apiServer.database.user = { ...user, stationId: null, stationName: null };
  apiServer.override('POST', '/redemptions/sync', () => respondWithError(403, 'not_attendant'), {
    once: true,
  });
  await phone.dispatch(syncQueue());
  return phone;
}

test("a refused sync is repeated without the colleague's fill", async () => {
  const phone = await syncAfterRemoval();

  await waitFor(() =>
    expect(phone.getRecords()).toMatchObject([{ status: 'accepted' }, { status: 'queued' }]),
  );
});

test('a refused sync ends offline scanning', async () => {
  const phone = await syncAfterRemoval();

  await waitFor(() => expect(selectOfflineSettings(phone.getState())).toBeNull());
});
