import { attendanceRoutes } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { rateRoutes } from '@flexshift/contract/rates';
import { timesheetRoutes } from '@flexshift/contract/timesheets';
import { expect, openTab, press, shown, test, useServer } from './support';
import { bookShift } from './support/shifts';

const server = useServer({ now: '2027-01-13T10:00' });

test('checking in takes two taps from launch', async ({ page }) => {
  await server.signIn(page, 'seeker2');
  await openTab(page, 'Schedule');
  await press(page, 'Check in');
  await expect(shown(page, /since you checked in at 10:0\d/)).toBeVisible();
});

test('Acceptance check 5: cancelling 10 hours before the start is blocked, with an explanation', async ({
  page,
  context,
}) => {
  const id = await bookShift(server, 'seeker10', '2027-01-13T20:00', '2027-01-14T04:00');
  await server.signIn(page, 'seeker10', '/schedule');
  await page.getByTestId('booking').getByText('Warehouse operative').click();

  await expect(page.getByRole('button', { name: 'Cancel shift' })).toBeDisabled();
  await expect(
    shown(page, 'Cancelling closed 24 hours before the start, on Tue 12 Jan, 20:00'),
  ).toBeVisible();
  await expect((await server.as('seeker10'))(bookingRoutes.cancel, { id })).rejects.toThrow(
    'too_late_to_cancel',
  );

  await test.step('the seeker asks to be released, and hears the answer', async () => {
    await press(page, "I can't attend");
    await page.getByLabel('Reason').fill('My car will not start');
    await press(page, 'Send');
    await expect(shown(page, 'Awaiting a decision')).toBeVisible();

    const desk = await (await context.browser()!.newContext()).newPage();
    await server.signIn(desk, 'coordinator', '/exceptions');
    await desk
      .getByTestId('exception')
      .filter({ hasText: 'My car' })
      .getByRole('button', { name: 'Release' })
      .click();
    await press(desk, 'Release');

    await expect(shown(page, /^Cancelled$/)).toBeVisible();
    await press(page, 'Back');
    await press(page, /^Inbox, \d+ unread/);
    await expect(page.getByRole('main').getByText('Released from the shift')).toBeVisible();
    await press(page, 'Mark all read');
    await press(page, 'Back');
    await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
  });
});

test('a shift over a day away can be cancelled', async ({ page }) => {
  await server.signIn(
    page,
    'seeker11',
    `/bookings/${await bookShift(server, 'seeker11', '2027-01-15T09:00', '2027-01-15T17:00')}`,
  );
  await press(page, 'Cancel shift');
  await press(page, 'Cancel shift');
  await expect(shown(page, 'Shift cancelled')).toBeVisible();
  await openTab(page, 'Schedule');
  await expect(shown(page, 'Nothing booked')).toBeVisible();
});

test('Acceptance check 7: a rate below the minimum wage is refused', async ({ page }) => {
  await server.signIn(page, 'coordinator', '/rates');
  await press(page, /Cleaner/);
  await page.getByLabel('Hourly pay').fill('11.50');
  await press(page, 'Save rate');
  await expect(shown(page, 'Rate must be above minimum wage')).toBeVisible();
  const { items } = await (await server.as('coordinator'))(rateRoutes.list);
  expect(items.filter((rate) => rate.basePayPence === 1150)).toEqual([]);

  await page.getByLabel('Hourly pay').fill('13.95');
  await press(page, 'Save rate');
  await expect(page.getByRole('button', { name: /Cleaner.*£13\.95/ })).toBeVisible();
});

test('Acceptance check 6: an approved 10 hour timesheet at £12.00 pays £120.00 and accrues £14.48', async ({
  page,
}) => {
  const id = await bookShift(server, 'seeker-under21', '2027-01-14T08:00', '2027-01-14T18:00');
  await server.moveClock('2027-01-14T07:50');
  await server.signIn(page, 'seeker-under21', '/schedule');
  await press(page, 'Check in');
  await expect(shown(page, 'You are checked in')).toBeVisible();

  await server.moveClock('2027-01-14T19:00');
  await page.reload();
  await expect(shown(page, /^11 h \d+ min$/)).toBeVisible();
  await press(page, 'Check out');
  await page.getByRole('radio', { name: /At the end of the shift/ }).click();
  await press(page, 'Check out');
  await expect(shown(page, 'You are checked out')).toBeVisible();

  const { timesheetId } = await (
    await server.as('seeker-under21')
  )(attendanceRoutes.booking, { id });
  await server.signIn(page, 'provider', `/timesheets/${timesheetId}`);
  await press(page, 'Approve');
  await expect(shown(page, 'Timesheet approved')).toBeVisible();

  await server.signIn(page, 'seeker-under21', `/timesheets/${timesheetId}`);
  for (const text of [/^Approved$/, '10 h at £12.00', '£120.00', '£14.48'])
    await expect(shown(page, text)).toBeVisible();
});

test('a missed check-in is reported, confirmed, changed and disputed from the screens', async ({
  page,
}) => {
  const id = await bookShift(server, 'seeker12', '2027-01-15T09:00', '2027-01-15T17:00');
  await server.moveClock('2027-01-15T18:00');
  await server.signIn(page, 'seeker12', '/schedule?view=past');
  await shown(page, /^No-show$/).click();
  await press(page, 'Report a missed check-in');
  await page.getByLabel('Finish time').fill('1630');
  await page.getByLabel('What happened').fill('No signal in the depot');
  await press(page, 'Send');
  await expect(shown(page, '09:00–16:30 · 7.5 h')).toBeVisible();

  await server.signIn(page, 'coordinator', '/exceptions');
  await page
    .getByTestId('exception')
    .filter({ hasText: 'No signal' })
    .getByRole('button', { name: 'Approve hours' })
    .click();
  await press(page, 'Approve hours');
  await expect(shown(page, 'Hours approved')).toBeVisible();

  const { timesheetId } = await (await server.as('seeker12'))(attendanceRoutes.booking, { id });
  await server.open(page, `/timesheets/${timesheetId}`);
  await press(page, 'Change hours');
  await page.getByLabel('Unpaid break').fill('30');
  await page.getByLabel('Reason').fill('Lunch was taken');
  await press(page, 'Approve these hours');
  await expect(shown(page, 'Hours changed')).toBeVisible();
  await press(page, 'See who changed it');
  await expect(shown(page, /set to 7 h .* from 7\.5 h/)).toBeVisible();

  await server.signIn(page, 'seeker12', '/inbox');
  await press(page, /Your hours for Fri 15 Jan were changed/);
  await press(page, 'Dispute these hours');
  await page.getByLabel('Unpaid break').fill('0');
  await page.getByLabel('What is wrong').fill('I worked through lunch');
  await press(page, 'Send dispute');
  await expect(shown(page, 'Disputed hours')).toBeVisible();
});

test('a provider approves in bulk', async ({ page }) => {
  await server.signIn(page, 'provider', '/timesheets');
  await press(page, /^Approve \d+ as clocked/);
  await press(page, 'Approve');
  await expect(shown(page, /\d+ timesheets approved/)).toBeVisible();
  const { items } = await (await server.as('provider'))(timesheetRoutes.list);
  expect(items.filter((sheet) => !sheet.flag && !sheet.openCase && !sheet.extraMinutes)).toEqual(
    [],
  );
});
