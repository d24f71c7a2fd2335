import { offerRoutes } from '@flexshift/contract/placements';
import { staffingRoutes } from '@flexshift/contract/staffing';
import type { Page } from '@playwright/test';
import { expect, press, shown, test, useServer } from './support';

const server = useServer();

async function choose(page: Page, field: string, option: string) {
  await press(page, new RegExp(`^${field}`));
  if (field === 'Role')
    await page
      .getByRole('dialog')
      .getByLabel(/^Search/)
      .fill(option);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${option}`) })
    .first()
    .click();
}

async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value);
}

test('Acceptance check 8: a request starting in 6 hours is pushed to seekers and tops the queue', async ({
  page,
  browser,
}) => {
  const seeker = await browser.newPage();
  await server.signIn(seeker, 'seeker1', '/schedule');
  const pushed = shown(seeker, 'Urgent: Kitchen porter at Leeds Depot').waitFor({
    timeout: 60_000,
  });

  await server.signIn(page, 'provider', '/requests/new');
  await choose(page, 'Site', 'Leeds Depot');
  await choose(page, 'Role', 'Kitchen porter');
  await fill(page, { Date: '2027-01-13', Start: '16:00', End: '22:00' });
  await expect(shown(page, 'it will be posted as urgent')).toBeVisible();
  await press(page, 'Post request');
  await expect(shown(page, /^Urgent: alerted \d+ matching seekers/)).toBeVisible();
  await pushed;
  await seeker.close();

  await server.signIn(page, 'coordinator', '/queue');
  const top = page.getByTestId('queue-item').first();
  await expect(top).toContainText('Kitchen porter at Leeds Depot');
  await expect(top).toContainText('Urgent');

  await press(page, 'Find somebody for Kitchen porter at Leeds Depot');
  await press(page, 'Assign Amira Demo');
  await press(page, 'Assign');
  await expect(shown(page, 'No places left')).toBeVisible();
});

test('a provider learns that work is hard to staff and agrees a cap, and a coordinator covers it', async ({
  page,
}) => {
  await server.signIn(page, 'provider', '/requests/new');
  await choose(page, 'Site', 'Inverness Cold Store');
  await choose(page, 'Role', 'Production operative');
  await page.getByRole('radio', { name: 'Long-term' }).click();
  await page.getByRole('radio', { name: 'Every day' }).click();
  await fill(page, {
    'People needed': '2',
    'First date': '2027-03-01',
    Start: '20:00',
    End: '08:00',
    'Last date': '2027-03-21',
  });
  await expect(shown(page, 'Only 3 qualified, free seekers within 25 miles')).toBeVisible();
  await page.getByRole('radio', { name: '£2.00' }).click();
  await expect(shown(page, 'up to £22.08')).toBeVisible();
  await expect(shown(page, 'up to £1,300.32')).toBeVisible();
  await press(page, 'Post request');
  await expect(shown(page, 'Told 3 matching seekers nearby')).toBeVisible();
  await press(page, 'Take the next step now');
  await press(page, 'Go ahead');
  await expect(shown(page, /^Told \d matching seekers further off/)).toBeVisible();
  const id = page.url().split('/').at(-1)!;

  await server.signIn(page, 'coordinator', `/requests/${id}`);
  await shown(page, 'Propose a team').click();
  await press(page, 'Find a team');
  await expect(shown(page, '36 of 42')).toBeVisible();
  await page.getByRole('radio', { name: '50 miles' }).click();
  await press(page, 'Find a team');
  await expect(shown(page, '42 of 42')).toBeVisible();
  await press(page, 'Send 4 invitations');
  await expect(shown(page, 'A coordinator invited 4 seekers')).toBeVisible();
  const nearest = await server.as('highlander1');
  expect((await nearest(offerRoutes.list)).items).toHaveLength(1);

  await shown(page, 'Turn gaps into Hub trips').click();
  await page.getByRole('checkbox', { name: /^Mon 1 Mar to Thu 4 Mar/ }).click();
  await fill(page, {
    Pickup: 'Glasgow Queen Street, 12:00',
    Return: 'Glasgow Queen Street',
    Accommodation: 'A single room',
  });
  await press(page, 'Create trip');
  await expect(shown(page, '8 unfilled places became 1 Hub trip of 4 days')).toBeVisible();
  expect((await (await server.as('provider'))(staffingRoutes.get, { id })).openPlaces).toBe(34);
});

test('a coordinator creates a Hub trip, sees it listed and cancels it', async ({ page }) => {
  await server.signIn(page, 'coordinator', '/hub-trips');
  await press(page, 'New Hub trip');
  await choose(page, 'Site', 'Cardiff Depot');
  await choose(page, 'Role', 'Cleaner');
  await page.getByRole('radio', { name: '3 days' }).click();
  await fill(page, {
    'First day': '2027-01-14',
    Places: '6',
    Pickup: 'Bristol Temple Meads, 05:00',
    Return: 'Bristol Temple Meads',
    Accommodation: 'A single room',
  });
  await press(page, 'Create trip');
  await expect(shown(page, 'Cleaner at Cardiff Depot')).toBeVisible();
  await press(page, 'Cancel the trip for Cleaner at Cardiff Depot');
  await press(page, 'Cancel trip');
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
});
