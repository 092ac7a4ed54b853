import { waitFor } from '@testing-library/react-native';

import { STATION_LINK } from '../../../dev/api/attendantHandlers';
import { DAY_MS, FIXED_TIME, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { apiServer } from '../../../dev/testing/apiServer';
import { startLinkedPhone, startPhone } from '../../../dev/testing/attendantStore';
import { timeObserved } from './attendantSlice';
import { closeShift, openShift, syncShifts } from './shifts';
import { selectOwnShifts } from './shiftsSlice';

const { stationId } = STATION_LINK;
const listShifts = (phone) => selectOwnShifts(phone.getState());

test('the first fill opens a shift, and the second joins it', async () => {
  const phone = await startLinkedPhone({ isOnline: false });

  const { redeemedAt } = await phone.submitRedemption(50);
  await phone.submitRedemption(50);

  expect(listShifts(phone)).toMatchObject([{ openedAt: redeemedAt, closedAt: null }]);
});

test('a shift opened and closed offline reaches the server after a restart', async () => {
  const phone = await startLinkedPhone({ isOnline: false });
  phone.dispatch(openShift({ stationId }));
  phone.dispatch(closeShift(listShifts(phone)[0].id));
  apiServer.isReachable = true;

  await (await startPhone()).fetchUser();

  await waitFor(() =>
    expect(apiServer.database.shifts).toMatchObject([{ closedAt: expect.any(String) }]),
  );
});

test('a shift that another phone opened continues here', async () => {
  const id = crypto.randomUUID();
  const shifts = [{ id, stationId, openedAt: getTimeAfter(-HOUR_MS), closedAt: null }];
  const phone = await startLinkedPhone({ shifts });
  await phone.dispatch(syncShifts());

  await phone.submitRedemption(50);

  expect(listShifts(phone)).toMatchObject([{ id }]);
});

test('a fill after another phone closed the shift gets a new one', async () => {
  const shift = { id: crypto.randomUUID(), stationId, openedAt: getTimeAfter(-2 * HOUR_MS) };
  const phone = await startLinkedPhone({ shifts: [{ ...shift, closedAt: null }] });
  await phone.dispatch(syncShifts());
  apiServer.database.shifts = [{ ...shift, closedAt: getTimeAfter(-HOUR_MS) }];
  const { redeemedAt } = await phone.submitRedemption(50);
  apiServer.database.now += 1_000;

  await phone.dispatch(syncShifts());

  expect(listShifts(phone)).toMatchObject([
    { openedAt: redeemedAt, closedAt: null },
    { id: shift.id },
  ]);
});

test('a shift that nobody closed gives way to a new one after 24 hours', async () => {
  const phone = await startLinkedPhone({ isOnline: false });
  phone.dispatch(openShift({ stationId, openedAt: FIXED_TIME }));
  phone.dispatch(timeObserved(FIXED_TIME + DAY_MS));

  phone.dispatch(openShift({ stationId }));

  expect(listShifts(phone)).toHaveLength(2);
});

test('a fill dated within a shift joins it, even if it is confirmed after the 24 hours', async () => {
  const phone = await startLinkedPhone({ isOnline: false });
  phone.dispatch(openShift({ stationId, openedAt: FIXED_TIME }));
  phone.dispatch(timeObserved(FIXED_TIME + DAY_MS));

  phone.dispatch(openShift({ stationId, openedAt: FIXED_TIME + DAY_MS - HOUR_MS }));

  expect(listShifts(phone)).toMatchObject([{ openedAt: FIXED_TIME }]);
});
