import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import {
  buildPass,
  buildRedemption,
  buildSecurityStatus,
  buildUser,
  getTimeAfter,
  HOUR_MS,
} from '../../../dev/api/fixtures';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, navigateTo, renderApp, setAppState } from '../../../dev/testing/renderApp';

function openPass(pass, routeName = 'PassDetail') {
  return renderApp({ data: { passes: [pass] }, route: [routeName, { passId: pass.id }] });
}

test('shows the codes and the offline limit of an active pass', async () => {
  await openPass(buildPass({ remainingLitres: '80.0' }));

  expect(await screen.findByRole('img', { name: 'Pass QR code' })).toBeVisible();
  expect(screen.getByText('7K4M9 Q2XHT')).toBeVisible();
  expect(screen.getByText('Offline ready until Wed 13 Jan, 09:41')).toBeVisible();
  expect(screen.getByText(/Up to 60 L/)).toBeVisible();
});

test('a pass with an offline cap of zero works at connected stations only', async () => {
  await openPass(buildPass({ offlineCapLitres: '0.0' }));

  expect(await screen.findByText('Connected stations only')).toBeVisible();
});

const RESTRICTION = { reason: 'passkey', endsAt: getTimeAfter(HOUR_MS), remainingLitres: '60.0' };

test.each([
  ['a debt', { debts: [{ grade: 'diesel', litres: '5.0' }] }, /the fuel you owe/],
  [
    'a restriction',
    { security: buildSecurityStatus({ restriction: RESTRICTION }) },
    /sign-in is new/,
  ],
  ['a cause that has ended', {}, /Go online to renew/],
])('an offline cap of zero is explained by %s', async (_title, userOverrides, expectedText) => {
  const pass = buildPass({ offlineCapLitres: '0.0' });

  await renderApp({
    data: { passes: [pass], user: buildUser(userOverrides) },
    route: ['PassDetail', { passId: pass.id }],
  });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('lists the movements that explain the balance', async () => {
  const pass = buildPass();
  apiServer.database.redemptions = [buildRedemption({ passId: pass.id })];

  await openPass(pass);

  expect(await screen.findByText('Avondale Service Station')).toBeVisible();
  expect(screen.getByText('−8 L')).toBeVisible();
  expect(screen.getByText('+20 L')).toBeVisible();
});

test('a label is saved although its response was lost', async () => {
  const pass = buildPass();
  const { user } = await openPass(pass);
  await user.press(await findButton('Pass options'));
  await user.press(await findButton(/Label this pass/));
  await user.paste(screen.getByLabelText('Label'), ' Honda Fit ');
  apiServer.dropNextResponse('PATCH', `/passes/${pass.id}`);

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Honda Fit')).toBeVisible();
});

test('opening a pass renews its expired token', async () => {
  const passes = Array.from({ length: 25 }, () => buildPass());
  const lastPass = passes.at(-1);
  const { offlineValidUntil } = lastPass;
  lastPass.offlineValidUntil = getTimeAfter(-HOUR_MS);
  await renderApp({ data: { passes } });
  await findButton('Fill up');
  lastPass.offlineValidUntil = offlineValidUntil;

  await navigateTo('PassDetail', { passId: lastPass.id });

  expect(await screen.findByText(/Offline ready until/)).toBeVisible();
});

test.each([
  ['pending_transfer', /You've sent this pass/],
  ['consumed', /is used up/],
  ['merged', /was merged/],
  ['split', /was split/],
  ['expired', /expired on/],
  ['void', /was refunded/],
])('a %s pass has an explanation and no code', async (status, expectedText) => {
  await openPass(buildPass({ status }));

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByRole('img', { name: 'Pass QR code' })).toBeNull();
});

test("an unknown pass shows the server's message", async () => {
  await renderApp({ route: ['PassDetail', { passId: crypto.randomUUID() }] });

  expect(await screen.findByText("We couldn't find that.")).toBeVisible();
});

test('shows the new code even when the refetch fails', async () => {
  const { user } = await openPass(buildPass());
  await user.press(await findButton('Pass options'));
  await user.press(await findButton(/Get a new code/));
  apiServer.override('GET', '/passes/changes', () => HttpResponse.error());

  await user.press(await findButton('Replace code'));

  expect(await screen.findByText('N3WC0 DE456')).toBeVisible();
});

test('shows the new code although the response is lost', async () => {
  const pass = buildPass();
  const { user } = await openPass(pass);
  await user.press(await findButton('Pass options'));
  await user.press(await findButton(/Get a new code/));
  apiServer.dropNextResponse('POST', `/passes/${pass.id}/replace-code`);

  await user.press(await findButton('Replace code'));

  expect(await screen.findByText('N3WC0 DE456')).toBeVisible();
});

test('an unanswered replacement no longer offers to keep the code', async () => {
  const pass = buildPass();
  const { user } = await openPass(pass);
  await user.press(await findButton('Pass options'));
  await user.press(await findButton(/Get a new code/));
  apiServer.override('POST', `/passes/${pass.id}/replace-code`, () => HttpResponse.error());

  await user.press(await findButton('Replace code'));

  await screen.findAllByText(/may have gone through/);
  expect(screen.queryByText('Keep this code')).toBeNull();
});

test('the reopened sheet of an unanswered replacement does not offer to keep the code', async () => {
  const pass = buildPass();
  const { user } = await openPass(pass);
  await user.press(await findButton('Pass options'));
  await user.press(await findButton(/Get a new code/));
  apiServer.override('POST', `/passes/${pass.id}/replace-code`, () =>
    respondWithError(503, 'unavailable'),
  );
  await user.press(await findButton('Replace code'));
  await screen.findAllByText(/may have gone through/);

  await user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await user.press(await findButton('Pass options'));
  await user.press(await findButton(/Get a new code/));

  await findButton('Replace code');
  expect(screen.queryByText('Keep this code')).toBeNull();
});

test.each([
  ['before', HOUR_MS, 1],
  ['after', -HOUR_MS, 0],
])('Refund %s refundableUntil', async (_when, offsetMs, expectedCount) => {
  const { user } = await openPass(buildPass({ refundableUntil: getTimeAfter(offsetMs) }));

  await user.press(await findButton('Pass options'));

  expect(screen.queryAllByRole('button', { name: /Refund to credit/ })).toHaveLength(expectedCount);
});

describe("the code screen's brightness", () => {
  async function openCode() {
    const app = await openPass(buildPass(), 'PassCode');
    await screen.findByRole('img', { name: 'Pass QR code' });
    return app;
  }

  test('is raised while the code is shown', async () => {
    const { device } = await openCode();

    expect(device.brightness.isMaximized).toBe(true);
  });

  test('is restored on Close', async () => {
    const { device, user } = await openCode();

    await user.press(await findButton('Close'));

    expect(device.brightness.isMaximized).toBe(false);
  });

  test('is restored under another screen', async () => {
    const { device } = await openCode();

    await navigateTo('PastPasses');

    expect(device.brightness.isMaximized).toBe(false);
  });

  test('is restored in the background', async () => {
    const { device } = await openCode();

    await setAppState('background');

    expect(device.brightness.isMaximized).toBe(false);
  });

  test('is raised again in the foreground', async () => {
    const { device } = await openCode();
    await setAppState('background');

    await setAppState('active');

    expect(device.brightness.isMaximized).toBe(true);
  });
});
