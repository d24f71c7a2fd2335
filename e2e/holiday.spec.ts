import { readFileSync } from 'node:fs';
import { holidayRoutes } from '@flexshift/contract/holiday';
import type { Page } from '@playwright/test';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer({ now: '2027-01-13T10:00' });

async function summaryOf(account: string) {
  return (await server.as(account))(holidayRoutes.summary, {});
}

async function downloadOf(page: Page, button: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFileSync(await download.path(), 'utf8');
}

test('a seeker requests holiday pay in three taps, sees it in their schedule, and withdraws it', async ({
  page,
}) => {
  const before = (await summaryOf('seeker1')).balance;
  await server.signIn(page, 'seeker1');
  await openTab(page, 'Earnings');
  await press(page, 'Request holiday pay');
  const quote = page.getByTestId('leave-quote');
  await expect(quote).toContainText('Paid on Fri 22 Jan');
  await expect(quote).toContainText('8 h at average hourly pay');
  await expect(quote).toContainText('Estimated take-home');
  await press(page, 'Book leave for £104.00');
  await expect(shown(page, 'Leave booked')).toBeVisible();
  expect((await summaryOf('seeker1')).balance.reservedMinutes).toBe(480);

  await openTab(page, 'Schedule');
  await expect(shown(page, /Thu 14 Jan/)).toBeVisible();
  await server.open(page, '/holiday');
  await press(page, 'Withdraw leave on Thu 14 Jan');
  await press(page, 'Withdraw');
  await expect(shown(page, 'Leave withdrawn')).toBeVisible();
  expect((await summaryOf('seeker1')).balance).toEqual(before);
});

test('leave across two pay weeks shows both paydays, and too much time is refused in words', async ({
  page,
}) => {
  await server.signIn(page, 'seeker1', '/holiday/request');
  await press(page, 'Sunday 17 January 2027');
  await press(page, 'Monday 18 January 2027');
  await expect(page.getByTestId('leave-quote')).toContainText(/Fri 22 Jan.*Fri 29 Jan.*£208\.00/s);
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await page.getByRole('textbox', { name: 'Hours in all' }).fill('300');
  await expect(shown(page, /^Only .* of leave is available$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book leave' })).toBeDisabled();
});

test('a seeker follows every penny: the ledger, the average, a forecast and a statement', async ({
  page,
}) => {
  await server.signIn(page, 'seeker1', '/holiday');
  expect(await downloadOf(page, 'Statement as CSV')).toContain('8 h × £13.00 × 12.07% = £12.55');
  expect(await downloadOf(page, 'Statement as PDF')).toMatch(/^%PDF/);
  await press(page, /Forecast/);
  await expect(shown(page, 'At the recent pace')).toBeVisible();
  await press(page, 'Close');
  await press(page, /Ledger/);
  await expect(shown(page, '8 h × £13.00 × 12.07% = £12.55')).toBeVisible();
  await server.open(page, '/holiday/average');
  await expect(shown(page, 'Week of 4 Jan 2027')).toBeVisible();
});

test('a seeker changes to rolled-up pay, and keeps their balance', async ({ page }) => {
  const before = (await summaryOf('seeker4')).balance;
  await server.signIn(page, 'seeker4', '/holiday');
  await press(page, /How it is paid/);
  await press(page, 'Roll it up');
  await expect(shown(page, 'Rolled up with wages')).toBeVisible();
  expect((await summaryOf('seeker4')).balance).toEqual({ ...before, rolledUp: true });
});

test('a coordinator imports opening balances, and a second import adds nothing', async ({
  page,
}) => {
  const before = (await summaryOf('seeker10')).balance.totalPence;
  const csv =
    'Balances at the move\n\nEmail;Hours;Pounds\nseeker10@demo.example;7,5;97,50\nnobody@demo.example;1;13';
  const choose = async (button: string) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
    await chooser.setFiles({
      name: 'balances.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csv),
    });
  };
  await server.signIn(page, 'coordinator', '/holiday/liability');
  await press(page, /Import opening balances/);
  await choose('Choose a file');
  await expect(shown(page, 'Nobody here has the email "nobody@demo.example"')).toBeVisible();
  await press(page, 'Import 1 balance');
  await expect(shown(page, 'Imported 1 balance')).toBeVisible();
  await choose('Choose another file');
  await expect(shown(page, /£97\.50 and 7 h 30 min/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import 1/ })).toHaveCount(0);
  expect((await summaryOf('seeker10')).balance.totalPence).toBe(before + 9750);
});

test('a coordinator checks the liability, corrects a balance, records sickness and marks a leaver', async ({
  page,
}) => {
  const { name, balance } = await summaryOf('seeker11');
  await server.signIn(page, 'coordinator', '/holiday/liability');
  await expect(shown(page, 'Agrees with payroll')).toBeVisible();
  await press(page, /Export records/);
  expect(await downloadOf(page, 'Export')).toContain('Leave dates');

  await page.getByRole('radio', { name: 'By person' }).click();
  await page.getByLabel('Search by name').fill(name);
  await press(page, new RegExp(name));
  await press(page, 'Correct balance');
  await page.getByRole('textbox', { name: 'Money' }).fill('13');
  await page.getByRole('textbox', { name: 'Leave time' }).fill('1');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Training day');
  await press(page, 'Post correction');
  await expect(shown(page, 'Correction posted')).toBeVisible();
  await press(page, 'Record absence');
  await press(page, 'Record');
  await expect(shown(page, 'No last day yet')).toBeVisible();
  await press(page, 'Mark as left');
  await press(page, 'Mark as left');
  await expect(shown(page, 'Being paid out')).toBeVisible();
  expect((await summaryOf('seeker11')).balance.totalPence).toBe(balance.totalPence + 1300);
});
