import { readFileSync } from 'node:fs';
import { earningsRoutes } from '@flexshift/contract/earnings';
import { payrollRoutes } from '@flexshift/contract/payroll';
import { formatPence } from '@flexshift/rules/format';
import type { Page } from '@playwright/test';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();
const NAME = 'Amira Demo';

async function download(page: Page, button: string) {
  const downloading = page.waitForEvent('download');
  await press(page, button);
  return readFileSync(await (await downloading).path());
}

test('the latest payslip is two taps from launch, and saves as a PDF', async ({ page }) => {
  const { latestPayslip } = await (await server.as('seeker1'))(earningsRoutes.summary);
  await server.signIn(page, 'seeker1');
  await openTab(page, 'Earnings');
  await shown(page, 'Latest payslip').click();

  await expect(shown(page, formatPence(latestPayslip!.netPence))).toBeVisible();
  await expect(shown(page, /8 h × £13.00 = £104.00/)).toBeVisible();
  expect((await download(page, 'Save or share as PDF')).toString('latin1')).toMatch(/^%PDF/);
});

test('a coordinator adds a bonus, is shown the change, approves, and takes the bank file', async ({
  page,
}) => {
  await server.moveClock('2027-01-18T13:00');
  await server.signIn(page, 'coordinator', '/payroll');
  await shown(page, /^People$/).click();
  await page.getByLabel('Search by name').fill('amira');
  await shown(page, NAME).click();
  await press(page, 'Add an adjustment');
  await page.getByLabel('Amount before tax').fill('25');
  await page.getByLabel('Reason').fill('Peak week');
  await press(page, 'Add');
  await expect(shown(page, 'Adjustment added')).toBeVisible();

  await server.open(page, '/payroll');
  await shown(page, 'To approve').click();
  await shown(page, /^People$/).click();
  await page.getByLabel('Search by name').fill('nobody');
  await shown(page, 'Overview').click();
  await shown(page, 'Unanswered, so paid as clocked').click();
  await expect(page.getByLabel('Search by name')).toHaveValue('');
  await shown(page, 'Overview').click();
  await press(page, 'Approve');
  await press(page, 'Approve run');
  await expect(shown(page, 'Not approved yet: the figures changed')).toBeVisible();
  await expect(shown(page, /^Gross £[\d.]+ to £[\d.]+$/)).toBeVisible();
  await press(page, 'Approve');
  await press(page, 'Approve run');

  await expect(page.getByRole('button', { name: 'Mark as paid on Fri 22 Jan' })).toBeDisabled();
  await press(page, 'Add references');
  await page.getByLabel('Employer PAYE reference').fill('123/AB456');
  await page.getByLabel('Accounts Office reference').fill('123PA00045678');
  await press(page, 'Save');
  await expect(shown(page, 'Payroll settings saved')).toBeVisible();
  expect((await download(page, 'HMRC figures CSV')).toString()).toContain('123/AB456,');
  expect((await download(page, 'Bank payments CSV')).toString()).toContain(`${NAME},000000,`);
});

test('a run is paid on Friday, and a bounced payment is sent again to new bank details', async ({
  page,
}) => {
  await server.moveClock('2027-01-22T09:30');
  await server.signIn(page, 'coordinator', '/payroll');
  await shown(page, 'To pay').click();
  await press(page, 'Mark as paid');
  await press(page, 'Mark as paid');
  await expect(shown(page, 'Marked as paid')).toBeVisible();
  await shown(page, /^People$/).click();
  await shown(page, NAME).click();
  await press(page, 'Payment bounced');
  await page.getByLabel('Reason from the bank').fill('Account closed');
  await press(page, 'Record it');
  await expect(shown(page, 'Returned by bank')).toBeVisible();

  await server.signIn(page, 'seeker1', '/earnings');
  await shown(page, 'Latest payslip').click();
  await press(page, 'Check bank details');
  await press(page, 'Change bank details');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Sort code').fill('08-99-99');
  await sheet.getByLabel('Account number').fill('66374959');
  await sheet.getByLabel('Your password').fill('demo-password');
  await press(page, 'Save');
  await expect(shown(page, /doesn't go with that sort code/)).toBeVisible();
  await sheet.getByLabel('Account number').fill('66374958');
  await press(page, 'Save');
  await expect(shown(page, '••••4958')).toBeVisible();

  await server.signIn(page, 'coordinator', '/payroll');
  await shown(page, 'Unsent payments').click();
  expect((await download(page, 'Bank file')).toString()).toContain('089999,66374958');
  await press(page, 'Mark as sent');
  await press(page, 'Mark as sent');
  await expect(shown(page, 'Every payment has been sent')).toBeVisible();
  expect((await (await server.as('coordinator'))(payrollRoutes.list, {})).unsentPayments).toBe(0);
});

test("a coordinator enters someone's P45, and confirms next year's tax figures", async ({
  page,
}) => {
  await server.signIn(page, 'coordinator', '/payroll/workers');
  await shown(page, NAME).click();
  await press(page, 'Change tax details');
  await page.getByRole('radio', { name: /I have a P45/ }).click();
  await page.getByLabel('Leaving date').fill('2026-12-11');
  await page.getByLabel('Tax code at leaving').fill('s1100l');
  await page.getByLabel('Total pay to date').fill('9,500.50');
  await page.getByLabel('Total tax to date').fill('380');
  await press(page, 'Save');
  await expect(shown(page, 'S1100L')).toBeVisible();

  await server.open(page, '/tax-years');
  await press(page, 'Add 2027/28');
  await page.getByLabel('Band 1 up to').first().fill('200000');
  await press(page, 'Confirm these figures');
  await expect(shown(page, /Each tax band must end higher/)).toBeVisible();
  await page.getByLabel('Band 1 up to').first().fill('37700');
  await page.getByLabel("Worker's main rate").fill('7.5');
  await press(page, 'Confirm these figures');
  await expect(shown(page, /National Insurance 7.5% above £242.00/)).toBeVisible();
});
