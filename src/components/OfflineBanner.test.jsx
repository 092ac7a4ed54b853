import { screen } from '@testing-library/react-native';

import { navigateTo, renderApp, setIsOnline } from '../../dev/testing/renderApp';

test('a screen whose data can be older than the last response names no update time', async () => {
  const { device } = await renderApp();
  await navigateTo('Activity');
  await screen.findByText(/No activity/);

  await setIsOnline(device, false);

  expect(await screen.findByText("You're offline. This may be out of date.")).toBeVisible();
});
