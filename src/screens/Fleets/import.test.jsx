import { screen } from '@testing-library/react-native';

import { buildImportRow } from '../../../dev/api/fleetsHandlers';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

async function chooseFile({ importRows = [buildImportRow()], text }) {
  const app = await renderApp({ data: { importRows }, route: ['ImportDrivers'] });
  app.device.files.pickedText = text ?? app.device.files.pickedText;
  await app.user.press(await findButton(/Choose a CSV file/));
  return app;
}

test('a row with an error is explained and blocks the import', async () => {
  await chooseFile({ importRows: [buildImportRow({ lineNumber: 7, error: 'phone_rounded' })] });

  expect(await screen.findByText('Row 7 · Farai Chikore')).toBeVisible();
  expect(screen.getByText(/The spreadsheet rounded this number/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});

test('a file over the limit is refused without an upload', async () => {
  await chooseFile({ text: 'x'.repeat(180_001) });

  expect(await screen.findByText(/That file is too large/)).toBeVisible();
  expect(apiServer.listRequests('POST', '/recipients/import/preview')).toEqual([]);
});

test('an import whose response was lost shows its result', async () => {
  const { user } = await chooseFile({});
  apiServer.dropNextResponse('POST', '/recipients/import');

  await user.press(await findButton('Save 1 driver'));

  expect(await screen.findByText('1 driver saved')).toBeVisible();
});
