import { attendanceRoutes } from '@flexshift/contract/attendance';
import { expect, openTab, press, shown, test, useServer } from './support';
import { choose, fill } from './support/joining';

const server = useServer();

test('a claim whose answer is lost books once, and its address can be read with no signal', async ({
  page,
  context,
}) => {
  await server.signIn(page, 'seeker1', '/shifts');
  await page.route('**/claim', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, /^Claim/);
  await press(page, 'Claim');
  await expect(shown(page, 'See your booking')).toBeVisible();
  await press(page, 'Close');
  const { items } = await (
    await server.as('seeker1')
  )(attendanceRoutes.schedule, { view: 'upcoming' });
  expect(items).toHaveLength(1);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('/bookings/:id');
  await context.setOffline(true);
  await openTab(page, 'Schedule');
  await press(page, /Warehouse operative/);
  await expect(shown(page, /Unit 4, Example Way/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call the site' })).toBeEnabled();
});

test('leave whose answer is lost is reported as booked, and no other day is offered', async ({
  page,
}) => {
  await server.signIn(page, 'seeker1', '/earnings');
  await press(page, 'Request holiday pay');
  await page.route('**/holiday/leave', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, /^Book leave for/);
  await expect(shown(page, 'Leave booked')).toBeVisible();
  await expect(shown(page, /with 19 h ready to book/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Book leave/ })).toHaveCount(0);
});

test('a dispute starts from the clocked hours, when a manager has cut them', async ({ page }) => {
  await server.signIn(page, 'provider', '/timesheets');
  await press(page, /Amira Demo/);
  await press(page, 'Change hours');
  await fill(page, { 'Finish time': '15:00', Reason: 'Left early' });
  await press(page, 'Approve these hours');
  await expect(shown(page, 'These hours were changed')).toBeVisible();

  await server.signIn(page, 'seeker1', page.url().split('/app')[1]);
  await press(page, 'Dispute these hours');
  await fill(page, { 'What is wrong': 'I stayed to the end' });
  await press(page, 'Send dispute');
  await expect(shown(page, '08:00–16:00 · 8 h')).toBeVisible();
});

test('a care home pauses, extends and retimes a long-term request', async ({ page }) => {
  await server.signIn(page, 'provider-care', '/requests/new');
  await choose(page, 'Role', 'Care assistant', 'carer');
  await page.getByRole('radio', { name: 'Long-term' }).click();
  await fill(page, {
    'First date': '18/01/2027',
    Start: '08:00',
    End: '14:00',
    'Last date': '14/02/2027',
  });
  await press(page, 'Post request');
  await expect(shown(page, '0 of 20 filled')).toBeVisible();

  const changes = [
    [/^Pause/, { 'First date': '25/01/2027', 'Last date': '31/01/2027' }, '0 of 15 filled'],
    [/^Extend/, { 'Last date': '14/03/2027' }, '0 of 35 filled'],
    [/^Times/, { Start: '07:00' }, '07:00–14:00 · Until 14 Mar 2027'],
  ] as const;
  for (const [change, values, outcome] of changes) {
    await press(page, 'Change');
    await press(page, change);
    await fill(page, values);
    await press(page, 'Save');
    await expect(shown(page, outcome)).toBeVisible();
  }
});

test('a provider makes one person a favourite and blocks another', async ({ page }) => {
  await server.signIn(page, 'provider-care', '/people');
  await press(page, 'Make Esme Example a favourite');
  await press(page, 'Block Dylan Sample');
  await press(page, 'Block');
  await page.getByRole('radio', { name: 'Blocked' }).click();
  await expect(page.getByText(/Dylan Sample|Esme Example/)).toHaveText(['Dylan Sample']);
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(page.getByText(/Dylan Sample|Esme Example/)).toHaveText(['Esme Example']);
});

test('a coordinator adds, renews and removes a qualification', async ({ page }) => {
  await server.signIn(page, 'coordinator', '/seekers');
  await press(page, /Amira Demo/);
  await press(page, 'Add a qualification');
  await choose(page, 'Qualification', 'Care Certificate');
  await fill(page, { 'Valid until': '01/02/2027' });
  await press(page, 'Save');
  await expect(shown(page, 'Renew soon')).toBeVisible();

  await press(page, /^Care Certificate/);
  await fill(page, { 'Valid until': '01/02/2028' });
  await press(page, 'Save');
  await expect(shown(page, 'Until 1 Feb 2028')).toBeVisible();

  await press(page, /^Care Certificate/);
  await press(page, 'Remove');
  await page.getByRole('dialog', { name: 'Remove this qualification?' }).waitFor();
  await press(page, 'Remove');
  await expect(shown(page, /None recorded yet/)).toBeVisible();
});
