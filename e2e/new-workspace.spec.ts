import { authRoutes } from '@flexshift/contract/auth';
import { invoiceRoutes } from '@flexshift/contract/invoices';
import { providerRoutes, siteRoutes } from '@flexshift/contract/providers';
import { candidateRoutes, employeeRoutes } from '@flexshift/contract/staff';
import type { Page } from '@playwright/test';
import { expect, press, shown, test, useServer } from './support';
import { choose, fill, PASSWORD } from './support/joining';

const server = useServer();

const person = { name: 'Sia Test', dob: '1990-02-01', email: 'sia@test.example' };
const client = { companyName: 'Test Surgery', companyNumber: null, allInRatePence: 2000 };

/** An empty workspace, with its admin signed in. */
async function startWorkspace(page: Page, name: string) {
  const login = { email: `${name}@test.example`, password: PASSWORD };
  await server.api(authRoutes.register, { ...login, role: 'wsAdmin', workspaceName: name });
  await server.signIn(page, login.email, '/', PASSWORD);
  return server.as(login.email, PASSWORD);
}

test('the first interview is booked without leaving the candidate', async ({ page }) => {
  const admin = await startWorkspace(page, 'interviews');
  const { id } = await admin(candidateRoutes.add, { ...person, position: 'Cleaner' });
  await server.open(page, `/candidates/${id}`);
  await press(page, 'Book interview');
  await press(page, 'Publish slots');
  await fill(page, { Place: 'The office' });
  await press(page, 'Publish');
  await page.getByRole('radio', { name: '10:00' }).click();
  await press(page, 'Book');
  await expect(shown(page, 'Interview booked for Thu 14 Jan, 10:00')).toBeVisible();
});

test('a first shift asks for a site, takes the only one, and is shown in its own week', async ({
  page,
}) => {
  const admin = await startWorkspace(page, 'rota');
  await admin(employeeRoutes.add, { ...person, role: 'cleaner', payPence: 1320 });
  await server.open(page, '/rota');
  await press(page, 'Add shift');
  await expect(shown(page, /^There are no sites yet/)).toBeVisible();

  const { id: providerId } = await admin(providerRoutes.create, client);
  await admin(siteRoutes.add, { providerId, name: 'Surgery', postcode: 'BD23 1AA' });
  await server.open(page, '/rota');
  await press(page, 'Add shift');
  await expect(page.getByRole('button', { name: /^Site.*Surgery/ })).toBeVisible();
  await choose(page, 'Employee', person.name);
  await fill(page, { Date: '19/01/2027' });
  await press(page, 'Save shift');
  await expect(shown(page, '18 Jan – 24 Jan 2027')).toBeVisible();

  await shown(page, person.name).click();
  await fill(page, { Date: '26/01/2027' });
  await press(page, 'Save shift');
  await expect(shown(page, '25 Jan – 31 Jan 2027')).toBeVisible();
  await expect(shown(page, 'Cleaner at Surgery')).toBeVisible();
});

test('an employee’s page leads to the history of their rate', async ({ page }) => {
  const admin = await startWorkspace(page, 'history');
  const { id } = await admin(employeeRoutes.add, { ...person, role: 'cleaner', payPence: 1320 });
  await server.open(page, `/employees/${id}`);
  await press(page, /^History/);
  await expect(shown(page, 'Added as an employee at £13.20')).toBeVisible();
});

test('the first invoice asks for bank details, and does not claim to have been delivered', async ({
  page,
}) => {
  const admin = await startWorkspace(page, 'invoices');
  const { id: providerId } = await admin(providerRoutes.create, client);
  const lines = [{ description: 'Deep clean', quantity: 1, ratePence: 20000 }];
  const { id } = await admin(invoiceRoutes.create, { providerId, lines });
  await server.open(page, `/invoices/${id}`);
  await press(page, 'Add bank details');
  await fill(page, { 'Bank transfer details': 'Sort code 00-00-00, account 00000000' });
  await press(page, 'Save');
  await expect(shown(page, 'Details saved')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('Add bank details')).toHaveCount(0);

  await press(page, 'Issue');
  await expect(shown(page, /The app sends your client nothing/)).toBeVisible();
  await press(page, 'Issue');
  await expect(shown(page, 'INV-000001 issued for £200.00')).toBeVisible();
});
