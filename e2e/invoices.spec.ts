import { invoiceRoutes } from '@flexshift/contract/invoices';
import { expect, press, shown, test, useServer } from './support';

const server = useServer();

test('Acceptance check 12: a provider pays a sent invoice, after a decline', async ({ page }) => {
  const provider = await server.as('provider');
  const [invoice] = (await provider(invoiceRoutes.list, { view: 'unpaid' })).items;
  await server.signIn(page, 'provider', '/invoices');
  await shown(page, invoice!.number!).click();

  await page.getByRole('radio', { name: 'Decline' }).click();
  await press(page, /^Pay £/);
  await press(page, 'Pay now');
  await expect(shown(page, 'The payment did not go through')).toBeVisible();
  expect((await provider(invoiceRoutes.get, invoice!)).state).toBe('sent');

  await page.getByRole('radio', { name: 'Succeed' }).click();
  await press(page, 'Retry payment');
  await press(page, 'Pay now');
  await expect(shown(page, /^SIMULATED-/)).toBeVisible();
  await expect(shown(page, /^Paid$/)).toBeVisible();
  expect((await provider(invoiceRoutes.get, invoice!)).state).toBe('paid');

  const download = page.waitForEvent('download');
  await press(page, 'Save as PDF');
  expect((await download).suggestedFilename()).toBe(`${invoice!.number}.pdf`);
});

test('a coordinator types an invoice, sends it, credits part and records the rest', async ({
  page,
}) => {
  await server.signIn(page, 'coordinator', '/invoices');
  await press(page, 'New invoice');
  await press(page, /^Customer/);
  await page.getByRole('dialog').getByText('Madeup Stores Ltd').click();
  await page.getByLabel('Description').fill('Manual handling course');
  await page.getByLabel('Quantity').fill('2.5');
  await page.getByLabel('Price').fill('40');
  await expect(shown(page, '£100.00')).toBeVisible();
  await press(page, 'Save draft');
  await press(page, 'Send');
  await press(page, 'Send');

  await press(page, 'Issue a credit note');
  await page.getByLabel('Amount before VAT').fill('150');
  await page.getByLabel('Reason').fill('Half a day was cancelled');
  await press(page, 'Send credit note');
  await expect(shown(page, 'Only £100.00 is left to credit')).toBeVisible();
  await page.getByLabel('Amount before VAT').fill('20');
  await press(page, 'Send credit note');
  await expect(shown(page, 'Taken off invoice')).toBeVisible();

  await press(page, /^Open INV-/);
  await press(page, 'Record payment');
  await page.getByLabel('Bank reference').fill('BACS 4471');
  await press(page, 'Record');
  await expect(shown(page, /^Paid$/)).toBeVisible();
});
