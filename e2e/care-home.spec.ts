import { requestRoutes } from '@flexshift/contract/requests';
import { expect, press, shown, test, useServer } from './support';
import { textFaults } from './support/faults';
import { choose, fill } from './support/joining';
import { crowdText } from './support/tour';

const server = useServer();

test('a refused request says why beside the field, until it is put right', async ({ page }) => {
  await server.signIn(page, 'provider-care', '/requests/new');
  await choose(page, 'Role', 'Care assistant', 'care assistant');
  await fill(page, { Date: '13/01/2027', Start: '08:00', End: '20:00' });
  await press(page, 'Post request');
  await expect(
    page
      .getByText(/^Start/)
      .locator('..')
      .getByRole('alert'),
  ).toHaveText(/future/);
  await fill(page, { Date: '14/01/2027' });
  await expect(shown(page, '£258.00')).toBeVisible();
  await expect(page.getByText('The start must be in the future')).toHaveCount(0);
  await press(page, 'Post request');
  await expect(shown(page, 'Request posted')).toBeVisible();
});

test('an upload says which columns it leaves out', async ({ page }) => {
  await server.signIn(page, 'provider-care', '/requests/upload');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const buffer = Buffer.from(
    'Site,Role,Date,Start,End,Headcount,Lunch\nFellside House,Cook,03/02/2027,08:00,16:00,1,30',
  );
  await (await chooser).setFiles({ name: 'kitchen.csv', mimeType: 'text/csv', buffer });
  await expect(shown(page, /“Lunch” is not read/)).toBeInViewport();
});

test('a coordinator finds the home’s rota from its page, and fills a chosen night', async ({
  page,
}) => {
  await server.signIn(page, 'coordinator', '/providers');
  await press(page, /Example Care Homes Ltd/);
  await press(page, /^Requests/);
  await expect(shown(page, 'Fellside House')).toBeVisible();
  await expect(page.getByText('Leeds Depot').filter({ visible: true })).toHaveCount(0);
  await press(page, 'Show every provider');
  await expect(shown(page, 'Leeds Depot')).toBeVisible();

  const care = await server.as('provider-care');
  const [rota] = (await care(requestRoutes.list, { view: 'longTerm' })).items;
  await server.open(page, `/requests/${rota!.id}`);
  await press(page, /^Tuesday 26 January, 1 of 2 filled/);
  await press(page, 'Find somebody');
  await expect(shown(page, /^Tue 26 Jan, 20:00/)).toBeVisible();
  await press(page, /^Assign /);
  await press(page, 'Assign');
  await expect(shown(page, 'No places left')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Tuesday 26 January, 2 of 2/ })).toBeVisible();
});

test('a coordinator opens the home’s invoices from its page', async ({ page }) => {
  await server.signIn(page, 'coordinator', '/providers');
  await press(page, /Example Care Homes Ltd/);
  await press(page, /^Invoices/);
  await expect(shown(page, /^INV-/)).toBeVisible();
  await expect(page.getByText('Example Logistics Ltd').filter({ visible: true })).toHaveCount(0);
});

test('the manager saves the shifts behind an invoice', async ({ page }) => {
  await server.signIn(page, 'provider-care', '/invoices');
  await shown(page, /^INV-/).click();
  const download = page.waitForEvent('download');
  await press(page, 'Save the hours as CSV');
  expect((await download).suggestedFilename()).toMatch(/^INV-\d+-hours\.csv$/);
});

test('a favourite’s long name stays whole in large text', async ({ page }) => {
  await crowdText(page, 1.5);
  await server.signIn(page, 'provider-care', '/people');
  await expect(shown(page, 'Remove from favourites')).toBeVisible();
  expect(await textFaults(page)).toEqual([]);
});
