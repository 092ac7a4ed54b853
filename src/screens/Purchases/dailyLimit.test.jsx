import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../dev/api/fixtures';
import { buildBuyerDefaults } from '../../../dev/api/purchasesHandlers';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

test("Buy drops yesterday's limit when it stays open past midnight", async () => {
  const data = { buyerDefaults: buildBuyerDefaults({ availableLitres: 15 }) };
  const { database } = await renderApp({ data, route: ['Buy'] });
  await screen.findByText(/up to 15 L more/);

  database.buyerDefaults = buildBuyerDefaults({ availableLitres: 200 });
  database.now += DAY_MS;
  jest.setSystemTime(Date.now() + DAY_MS);
  await act(async () => jest.runOnlyPendingTimers());

  expect(await screen.findByText(/up to 200 L more/)).toBeVisible();
});
