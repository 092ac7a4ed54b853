import { screen, waitFor } from '@testing-library/react-native';

import { buildDriverDetail, DRIVER_STATEMENT_CSV } from '../../../dev/api/fleetsHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

function openDriver(detail = buildDriverDetail()) {
  return renderApp({
    data: { driverDetails: [detail] },
    route: ['Driver', { recipientId: detail.driver.id }],
  });
}

async function shareVoucher(detail) {
  const { user, device } = await openDriver(detail);
  apiServer.override('GET', '/passes/:passId', () => Response.json(detail.passes[0]));
  await user.press(await findButton(/Share voucher/));
  await waitFor(() => expect(device.sharing.sharedPdfs).toHaveLength(1));
  return device.sharing.sharedPdfs[0].html;
}

test('Passes shows the litres with drivers', async () => {
  const detail = buildDriverDetail();

  await renderApp({ data: { recipients: [detail.driver], driverDetails: [detail] } });

  expect(await screen.findByText('12 L with 1 driver')).toBeVisible();
});

test('the month is shared as a CSV file', async () => {
  const data = { driverDetails: [buildDriverDetail()] };
  const { user, device } = await renderApp({ data, route: ['Fleet'] });
  await user.press(await findButton(/Download fills/));

  await user.press(await findButton(/Download (?!fills)/));

  await waitFor(() => expect(device.sharing.sharedTextFiles).toHaveLength(1));
  expect(device.sharing.sharedTextFiles[0]).toMatchObject({
    fileName: 'zadza-drivers-2027-01.csv',
    text: `\uFEFF${DRIVER_STATEMENT_CSV}`,
  });
});

test('a voucher has the code and says where it works', async () => {
  const html = await shareVoucher(buildDriverDetail());

  expect(html).toContain('7K4M9 Q2XHT');
  expect(html).toContain('Works only at connected Zadza stations');
});

test('markup in a name stays text on a voucher', async () => {
  const html = await shareVoucher(buildDriverDetail({ name: '<img src=x>' }));

  expect(html).toContain('&lt;img src=x&gt;');
});

test('a code that cannot be sent again is reported', async () => {
  const { user } = await openDriver();
  apiServer.override('POST', '/driver-passes/:passId/resend-code', () =>
    respondWithError(429, 'driver_sms_limit'),
  );

  await user.press(await findButton(/Text the code again/));

  expect(await screen.findByText(/more codes than we can text/)).toBeOnTheScreen();
});

test('a pass that is taken back is no longer left with the driver', async () => {
  const { user } = await openDriver();
  await user.press(await findButton(/Take back/));

  await user.press(await findButton('Yes, take back'));

  expect(await screen.findByText(/The other 12 L was taken back/)).toBeVisible();
});
