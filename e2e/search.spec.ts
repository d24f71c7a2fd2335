import { siteRoutes } from '@flexshift/contract/providers';
import { requestRoutes } from '@flexshift/contract/requests';
import { searchRoutes } from '@flexshift/contract/search';
import type { Page } from '@playwright/test';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();

const cards = (page: Page) => page.getByTestId('work').filter({ visible: true });

async function postLastPlace(date: string, role = 'warehouse-operative') {
  const provider = await server.as('provider');
  const [site] = (await provider(siteRoutes.list, { q: 'Leeds' })).items;
  const times = { start: `${date}T09:00`, end: `${date}T17:00` };
  const posted = await provider(requestRoutes.post, {
    siteId: site!.id,
    role,
    ...times,
    headcount: 1,
    term: 'oneOff',
    urgent: false,
  });
  return { requestId: posted.id, shiftId: posted.shifts[0]!.id };
}

test('booking a shift takes two taps from launch', async ({ page }) => {
  await server.signIn(page, 'seeker1');
  await press(page, /^Claim /);
  await expect(page.getByRole('dialog')).toContainText(/You earn.*Holiday pay on top.*Payday/);
  await press(page, 'Claim');
  await expect(shown(page, 'Shift booked')).toBeVisible();
  await expect(cards(page).first()).toContainText('Booked');
});

test('Acceptance check 3: claiming the last place makes the booking and fills the shift', async ({
  page,
}) => {
  const { requestId, shiftId } = await postLastPlace('2027-03-23');
  await server.signIn(page, 'seeker10', '/shifts?from=2027-03-23&to=2027-03-23&kinds=flex');
  await shown(page, '1 place left').click();
  for (const text of ['£104.00', '£12.55', 'Fri 2 Apr', 'Address:', 'Contact:', 'Breaks:']) {
    await expect(page.getByRole('main').last()).toContainText(text);
  }
  await press(page, 'Claim');
  await expect(page.getByRole('button', { name: 'See your booking' })).toBeVisible();

  const shift = await (await server.as('seeker10'))(searchRoutes.shift, { id: shiftId });
  expect(shift).toMatchObject({ placesLeft: 0, bookingId: expect.any(String) });
  expect((await (await server.as('provider'))(requestRoutes.get, { id: requestId })).state).toBe(
    'filled',
  );
  await press(page, 'Back');
  await expect(shown(page, 'No open shifts match your filters.')).toBeVisible();
});

test('Acceptance check 4: of two seekers claiming the last place, one sees "Shift just filled"', async ({
  page,
  browser,
}) => {
  const { shiftId } = await postLastPlace('2027-04-22');
  const pages = [page, await browser.newPage()];
  for (const [n, each] of pages.entries())
    await server.signIn(each, `seeker1${n + 1}`, `/shifts/${shiftId}`);
  await Promise.all(pages.map((each) => press(each, 'Claim')));

  const toasts = await Promise.all(
    pages.map((each) => each.getByTestId('toast').getByRole('alert').innerText()),
  );
  expect(toasts.sort()).toEqual(['Shift booked', 'Shift just filled']);
});

test('Acceptance check 10: a 4-day Hub trip earns 48 hours and shows as four 12-hour days', async ({
  page,
}) => {
  await server.signIn(page, 'seeker13');
  await openTab(page, 'Hub');
  const trip = cards(page)
    .filter({ hasText: '4-day trip' })
    .filter({ hasText: 'Warehouse operative' })
    .first();
  await expect(trip).toContainText(/Pickup: .*£624\.00Estimated earnings/);
  await trip.getByText('Warehouse operative').click();
  await expect(shown(page, '48 h × £13.00')).toBeVisible();
  await press(page, 'Join');
  await expect(shown(page, 'Trip booked')).toBeVisible();

  await press(page, 'Back');
  await openTab(page, 'Schedule');
  await expect(
    page
      .getByTestId('booking')
      .filter({ hasText: /Hub day [1-4] of 4/ })
      .filter({ hasText: '12 h' }),
  ).toHaveCount(4);
});

test('a 7-day trip asks for the 48-hour opt-out, which is signed on the way', async ({ page }) => {
  const seeker = await server.as('seeker14');
  const trips = await seeker(searchRoutes.trips);
  const trip = trips.items.find(({ blocker }) => blocker?.code === 'opt_out_needed');
  await server.signIn(page, 'seeker14', `/trips/${trip!.id}`);
  await press(page, 'Join');
  await press(page, 'Sign and join');
  await expect(shown(page, 'Trip booked')).toBeVisible();
});

test('a shift that cannot be taken says why', async ({ page }) => {
  const { shiftId } = await postLastPlace('2027-04-26', 'registered-nurse');
  await server.signIn(page, 'seeker15', `/shifts/${shiftId}`);
  await expect(shown(page, 'Needs: NMC registration')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Claim', exact: true })).toBeDisabled();
});

test('filters are counted, shown as chips, carried in the address and remembered', async ({
  page,
}) => {
  await server.signIn(page, 'seeker16');
  await page.getByLabel('Search roles').fill('wharehouse');
  await press(page, 'Warehouse operative');
  await expect(page.getByLabel('Search roles')).toHaveValue('Warehouse operative');

  await press(page, 'Filters');
  await page.getByLabel('From postcode').fill('je2 3ab');
  await expect(shown(page, /Jersey, which is outside the UK/)).toBeVisible();
  await page.getByLabel('From postcode').fill('ls1');
  await page.getByRole('radio', { name: '10 miles' }).click();
  const criteria = { role: 'warehouse-operative', postcode: 'ls1', miles: 10 };
  const { count } = await (await server.as('seeker16'))(searchRoutes.count, criteria);
  await press(page, `Show ${count} results`);
  await expect(shown(page, `${count} open · distances from LS1`)).toBeVisible();
  await expect(page).toHaveURL(/miles=10/);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/miles\W+10\W+sort\W+bestMatch/);
  await server.open(page);
  await expect(page.getByLabel('Search roles')).toHaveValue('Warehouse operative');
  await press(page, 'Remove Within 10 miles');
  await expect(page).not.toHaveURL(/miles=/);
  await expect(page).toHaveURL(/postcode=ls1/);
});

test('an empty search offers ways out, and once saved tells the inbox of new work', async ({
  page,
}) => {
  await server.signIn(page, 'seeker17', '/shifts?role=shelf-stacker&postcode=LS1&miles=25');
  await expect(shown(page, 'No open shifts match your filters.')).toBeVisible();
  await press(page, 'Save search');
  await page.getByLabel('Name').fill('Shelves');
  await press(page, 'Save');
  await expect(shown(page, 'Search saved')).toBeVisible();
  await page
    .getByRole('button', { name: /Hub trips|Any role|retail/i })
    .first()
    .click();
  await expect(cards(page).first()).toBeVisible();

  await postLastPlace('2027-04-28', 'shelf-stacker');
  await server.moveClock('2027-01-13T12:00');
  await server.open(page, '/inbox');
  await shown(page, '1 new match for “Shelves”').click();
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page)).toContainText('Shelf stacker');
});

test('a coordinator adds a role and an everyday name, and search finds them', async ({ page }) => {
  await server.signIn(page, 'coordinator', '/roles');
  await press(page, 'Add a role');
  await page.getByLabel('Name', { exact: true }).fill('Ghillie');
  await page.getByLabel('Sector').fill('Farm');
  await page.getByLabel('Occupation code').fill('5119');
  await press(page, 'Save');
  await page.getByLabel('Search roles by any name').fill('ghillie');
  await shown(page, 'No everyday names').click();
  await page.getByLabel('Everyday names').fill('gamekeeper, deer stalker');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Search roles by any name').fill('stalkers');
  await expect(shown(page, 'gamekeeper, deer stalker')).toBeVisible();
});

test('times, days and postcodes typed in the search box are offered as filters', async ({
  page,
}) => {
  await server.signIn(page, 'seeker17', '/shifts');
  await page.getByLabel('Search roles').fill('warehouse mornings ls10');
  await press(page, /Filter: Near LS10, Morning/);
  await expect(page.getByLabel('Search roles')).toHaveValue('warehouse');
  await expect(page.getByRole('button', { name: 'Remove Morning' })).toBeVisible();
  await expect(shown(page, 'distances from LS10')).toBeVisible();

  await server.open(page, '/shifts?sort=soonest');
  await page.getByLabel('Search roles').fill('full time');
  await press(page, /Filter: Full-time/);
  await expect(page.getByLabel('Search roles')).toHaveValue('');
  await expect(cards(page).first()).toContainText('Full-time');
});
