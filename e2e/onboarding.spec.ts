import { applicationRoutes } from '@flexshift/contract/workers';
import type { Page } from '@playwright/test';
import { expect, openTab, press, shown, test, useServer } from './support';
import { bookMeeting, createAccount, fill, fillApplication, PASSWORD } from './support/joining';

const server = useServer();

const step = (page: Page, name: RegExp) => page.getByRole('listitem', { name });
const shownLink = async (page: Page) => (await page.getByTestId('one-time-link').textContent())!;

test('Acceptance check 1: a new seeker applies, sees "Applied", and the shift tabs are locked', async ({
  page,
}) => {
  await createAccount(server, page, 'Seeker', 'Nia Newcomer', 'nia@test.example');
  await fillApplication(page);
  await fill(page, { 'Date of birth': '16/06/2012' });
  await press(page, 'Submit application');
  await expect(shown(page, 'The minimum age to work is 16')).toBeVisible();
  await fill(page, { 'Date of birth': '16/06/1995' });
  await press(page, 'Submit application');

  await expect(step(page, /^Applied: done/)).toBeVisible();
  await expect(step(page, /^Interview booked: next/)).toBeVisible();
  for (const tab of ['Shifts', 'Hub', 'Schedule']) {
    await openTab(page, `${tab}, locked`);
    await expect(shown(page, 'Locked until you are Active')).toBeVisible();
  }
});

test('an applicant books, moves and cancels a meeting', async ({ page }) => {
  await server.signIn(page, 'applicant1');
  await bookMeeting(page, 'Book ID meeting', '14:00');
  await expect(step(page, /^Interview booked: done/)).toBeVisible();
  await bookMeeting(page, 'Move ID meeting', '15:30');
  await expect(shown(page, 'Wed 13 Jan, 15:30–16:00')).toBeVisible();
  await press(page, 'Cancel ID meeting');
  await press(page, 'Cancel it');
  await expect(step(page, /^Interview booked: next/)).toBeVisible();
});

test('Acceptance check 2: after an attended ID check, a coordinator verifies ID and the status follows', async ({
  page,
}) => {
  await server.signIn(page, 'coordinator');
  await press(page, /ID checks/);
  await expect(page.getByRole('button', { name: 'Verify ID: Pia Madeup' })).toBeHidden();
  await press(page, 'Mark attended: Pia Madeup');
  await press(page, 'Verify ID: Pia Madeup');
  await press(page, 'Verify ID');
  await press(page, 'Mark ID verified');
  await expect(page.getByRole('button', { name: 'Mark training done' })).toBeVisible();

  expect((await (await server.as('applicant3'))(applicationRoutes.get)).status).toBe('idVerified');
  await server.signIn(page, 'applicant3');
  await expect(step(page, /^ID verified: done/)).toBeVisible();
});

test('a suspended seeker sees why, keeps their earnings, and deletes their account', async ({
  page,
}) => {
  await server.signIn(page, 'coordinator', '/seekers');
  await fill(page, { 'Search by name or email': 'seeker20@demo.example' });
  await expect(page.getByRole('button', { name: /applied/ })).toHaveCount(1);
  await press(page, /applied/);
  await press(page, 'Suspend');
  await fill(page, { Reason: 'We need to talk about last week' });
  await press(page, 'Suspend');
  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();

  await server.signIn(page, 'seeker20');
  await expect(shown(page, 'We need to talk about last week')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Earnings', exact: true })).toBeVisible();

  await server.open(page, '/account');
  const download = page.waitForEvent('download');
  await press(page, 'Export my data');
  expect((await download).suggestedFilename()).toBe('my-data-2027-01-13.json');
  await press(page, /Delete account/);
  await fill(page, { 'Current password': 'demo-password' });
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(server.as('seeker20')).rejects.toThrow('401');
});

test('an invitation makes a coordinator, even on a device that is signed in, and only once', async ({
  page,
}) => {
  await server.signIn(page, 'coordinator', '/team');
  await press(page, 'Invite');
  await fill(page, { Name: 'Cory Colleague', Email: 'cory@test.example' });
  await press(page, 'Create invitation');
  const link = await shownLink(page);

  await page.goto(link);
  await expect(shown(page, 'Welcome, Cory Colleague')).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await press(page, 'Create account');
  await openTab(page, 'More');
  await expect(shown(page, 'cory@test.example')).toBeVisible();
  await page.goto(link);
  await expect(shown(page, /expired or has already been used/)).toBeVisible();
});

test("with no mail server, a coordinator's link resets a forgotten password", async ({
  page,
  browser,
}) => {
  await server.signIn(page, 'coordinator', '/providers?view=awaiting');
  await press(page, /Example Bakery/);
  await press(page, /^Reset password/);
  await press(page, 'Make link');

  const theirs = await browser.newPage();
  await server.open(theirs);
  await press(theirs, 'Forgotten password');
  await shown(theirs, 'Get a reset link').waitFor();
  await fill(theirs, { Email: 'provider-new@demo.example' });
  await press(theirs, 'Get a reset link');
  await expect(shown(theirs, 'Ask for your link in person')).toBeVisible();
  await theirs.goto(await shownLink(page));
  await fill(theirs, { 'New password': PASSWORD });
  await press(theirs, 'Save and sign in');
  await expect(shown(theirs, 'Waiting for approval')).toBeVisible();
  await theirs.close();
});
