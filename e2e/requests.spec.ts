import { bookingRoutes } from '@flexshift/contract/bookings';
import { placementRoutes } from '@flexshift/contract/placements';
import { requestRoutes } from '@flexshift/contract/requests';
import type { Page } from '@playwright/test';
import { expect, press, shown, test, useServer } from './support';

const server = useServer();

async function choose(page: Page, field: RegExp, option: RegExp) {
  await press(page, field);
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

test('a request for several dates is posted, changed, waited for and cancelled', async ({
  page,
}) => {
  await server.signIn(page, 'provider', '/requests/new');
  await press(page, 'Post request');
  await expect(shown(page, 'Site is required')).toBeVisible();
  await choose(page, /^Site/, /^Leeds Depot/);
  await choose(page, /^Role/, /^Cleaner/);
  await page.getByLabel('Date', { exact: true }).fill('2027-01-20');
  await page.getByLabel('Start', { exact: true }).fill('09:00');
  await page.getByLabel('End', { exact: true }).fill('17:00');
  await press(page, 'Add more dates');
  await press(page, 'Friday 22 January 2027');
  await press(page, 'Done');
  await expect(shown(page, '£312.00')).toBeVisible();
  await press(page, 'Post request');
  await expect(shown(page, '0 of 2 filled')).toBeVisible();

  const id = page.url().split('/').at(-1)!;
  const [first] = (await (await server.as('provider'))(requestRoutes.get, { id })).shifts;
  const holder = await server.as('seeker10');
  const booking = await holder(bookingRoutes.claim, first);
  await press(page, 'Change');
  await press(page, 'Times');
  await page.getByLabel('Start', { exact: true }).filter({ visible: true }).fill('10:00');
  await press(page, 'Save');
  await expect(shown(page, '10:00–17:00 · Jonas Sample')).toBeVisible();

  await server.signIn(page, 'seeker11', `/shifts/${first.id}`);
  await press(page, 'Join the waitlist');
  await expect(shown(page, 'Leave the waitlist (you are number 1)')).toBeVisible();
  await holder(bookingRoutes.cancel, booking);
  await server.moveClock('2027-01-13T11:00');
  await server.open(page, '/offers');
  await expect(shown(page, 'Held for you')).toBeVisible();
  await press(page, 'Accept');
  await expect(shown(page, 'Booked on 1 shift')).toBeVisible();

  await server.signIn(page, 'provider', `/requests/${id}`);
  await press(page, 'Change');
  await press(page, 'Cancel request');
  await press(page, 'Yes, cancel it');
  await expect(shown(page, 'Request cancelled')).toBeVisible();
  await server.signIn(page, 'seeker11', '/inbox');
  await expect(shown(page, 'Cancelled: Wed 20 Jan, 10:00–17:00')).toBeVisible();
});

test('an upload names its bad row, posts nothing until that is fixed, and never doubles', async ({
  page,
}) => {
  async function upload(...dates: string[]) {
    const rows = dates.map((date) => `Leeds Depot,Warehouse operative,${date},20:00,08:00,2`);
    const chooser = page.waitForEvent('filechooser');
    await press(page, /^Choose a/);
    const buffer = Buffer.from(['Site,Role,Date,Start,End,Headcount', ...rows].join('\r\n'));
    await (await chooser).setFiles({ name: 'nights.csv', mimeType: 'text/csv', buffer });
  }
  await server.signIn(page, 'provider', '/requests/upload');
  await upload('03/02/2027', '13/02/2027', '31/02/2027');
  await expect(shown(page, /"31\/02\/2027" is not a real date/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Post \d/ })).toBeHidden();

  await upload('03/02/2027', '13/02/2027');
  await press(page, 'Post 2 requests');
  await expect(shown(page, 'Posted 2 requests')).toBeVisible();
  await upload('03/02/2027', '13/02/2027', '28/02/2027');
  await expect(shown(page, 'Post 1 request')).toBeVisible();
});

test('a provider picks an applicant, who later releases a date and gives notice', async ({
  page,
}) => {
  const [{ requestId }] = (await (await server.as('seeker8'))(placementRoutes.list)).items;
  await server.signIn(page, 'provider', `/requests/${requestId}`);
  await press(page, 'Book Hamid Madeup');
  await expect(shown(page, 'Booked on 30 shifts')).toBeVisible();

  await server.signIn(page, 'seeker8', '/placements');
  await shown(page, 'Leeds Depot').click();
  await press(page, 'Release Thu 21 Jan');
  await press(page, 'Release');
  await expect(shown(page, /^29 shifts to come/)).toBeVisible();
  await press(page, 'Give notice');
  await page.getByLabel('Last day').fill('2027-01-22');
  await press(page, 'Give notice');
  await expect(shown(page, '2 shifts to come. Your last day is 22 Jan 2027.')).toBeVisible();
});

test('a provider sees what comparable pay costs before agreeing to it', async ({ page }) => {
  await server.signIn(page, 'provider-care', '/equal-treatment');
  await press(page, 'Enter rate');
  await page.getByLabel('Hourly pay of directly employed staff').fill('14.90');
  await expect(shown(page, '£22.79')).toBeVisible();
  await press(page, 'Agree and save');
  await expect(shown(page, '£14.90 an hour')).toBeVisible();
});
