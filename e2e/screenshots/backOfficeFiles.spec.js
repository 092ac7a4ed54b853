import { API_URL, clickButton, createAccount, test } from '../support';
import {
  DESKTOP,
  capturePage,
  followColorScheme,
  openFirstRow,
  openList,
  signInOperator,
} from '../support/backOffice';

const HEADINGS = 'Name,Town,Address,Position,Opens,Closes,Contact email,Owner';
const VALID_ROWS = [
  'Kadoma Highway,Kadoma,1 Harare Rd,"-18.3333, 29.9153",6am,22:00,kadoma@fuel.example,Mary',
  'Chinhoyi Caves,Chinhoyi,Kariba Rd,"-17.3567, 30.1311",,,caves@fuel.example,Tendai',
];
const INVALID_ROW = 'Rusape Central,Rusape,2 Main St,"18.5278, 32.1284",,,rusape,Farai';

test.use({ viewport: DESKTOP.viewport, deviceScaleFactor: 1 });

test.beforeEach(({ page }) => followColorScheme(page));

async function previewRows(page, rows) {
  const buffer = Buffer.from([HEADINGS, ...rows].join('\n'));
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'stations.csv', mimeType: 'text/csv', buffer });
  await clickButton(page, 'Preview');
}

test('station import', async ({ page }) => {
  await signInOperator(page, 'support');
  await openList(page, 'Stations');
  await capturePage(page, 'stations');
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await capturePage(page, 'import-upload');
  await previewRows(page, [...VALID_ROWS, INVALID_ROW]);
  await capturePage(page, 'import-errors');
  await previewRows(page, VALID_ROWS);
  await capturePage(page, 'import-preview');
});

test('date filter', async ({ page }) => {
  await createAccount({ passes: [{ grade: 'diesel', litres: 20 }] });
  await signInOperator(page, 'finance');
  await openList(page, 'Purchases');
  await page.getByText('Ordered: All').click();
  await page.getByLabel('From').fill('31/02/2027');
  await clickButton(page, 'Show these days');
  await capturePage(page, 'date-filter-error');
  await page.getByLabel('From').fill('04/02/2026');
  await clickButton(page, 'Show these days');
  await capturePage(page, 'date-filter');
});

test('station managers and statement lines', async ({ page }) => {
  await signInOperator(page, 'operator');
  await openList(page, 'Stations');
  await page.getByRole('link', { name: 'Avondale Service Station' }).click();
  await capturePage(page, 'station-actions');
  await page.getByRole('link', { name: 'Add manager' }).click();
  await capturePage(page, 'add-manager');
  await page.goBack();
  await page.getByRole('link', { name: 'Remove manager' }).click();
  await capturePage(page, 'remove-manager');
  await page.goto(`${API_URL}/admin/settlements/stationstatement/?q=Avondale`);
  await openFirstRow(page);
  await page.getByRole('region', { name: 'Lines' }).getByText('See all').click();
  await capturePage(page, 'statement-lines');
});
