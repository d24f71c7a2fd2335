import { expect, openTab, press, shown, test } from './support';
import {
  bookMeeting,
  choose,
  createAccount,
  fill,
  fillApplication,
  PASSWORD,
} from './support/joining';
import { startNewAgency } from './support/new-agency';

const COORDINATOR = 'chris@test.example';

let server: Awaited<ReturnType<typeof startNewAgency>>;
test.beforeAll(async () => {
  server = await startNewAgency('2027-01-11T09:00', { email: COORDINATOR, password: PASSWORD });
});
test.afterAll(() => server?.stop());

test('on an empty database, a provider and a seeker go from registration to a paid invoice and a payslip', async ({
  page: coordinator,
  browser,
}) => {
  test.setTimeout(300_000);
  const [provider, seeker] = [await browser.newPage(), await browser.newPage()];

  await test.step('the coordinator sets the agency up', async () => {
    await server.signIn(coordinator, COORDINATOR, '/', PASSWORD);
    await press(coordinator, 'Add details');
    await fill(coordinator, {
      Address: '1 Test Row, Leeds',
      'VAT number': '123 4567 89',
      'Bank transfer details': 'Sort code 00-00-00, account 00000000',
    });
    await press(coordinator, 'Save');
    await expect(shown(coordinator, 'Details saved')).toBeVisible();
    await press(coordinator, 'Back');

    await press(coordinator, 'Open the calendar');
    await press(coordinator, 'Publish slots');
    await fill(coordinator, {
      'First slot date': '11/01/2027',
      'First slot time': '14:00',
      Place: 'The office',
    });
    await press(coordinator, 'Publish');
    await expect(shown(coordinator, '6 slots published')).toBeVisible();

    await server.open(coordinator, '/rates');
    await press(coordinator, 'Set a rate');
    await choose(coordinator, 'Role', 'Warehouse operative', 'warehouse');
    await fill(coordinator, { 'Hourly pay': '13' });
    await press(coordinator, 'Save rate');
    await expect(shown(coordinator, 'Rate saved')).toBeVisible();
  });

  await test.step('a provider registers, is approved and posts', async () => {
    await createAccount(server, provider, 'Provider', 'Pat Provider', 'pat@test.example');
    await fill(provider, {
      'Company name': 'Test Logistics Ltd',
      'Company number': '01234567',
      'Contact phone': '0113 496 0000',
      'Billing address': '2 Test Street, Leeds',
      'Site name': 'Test Depot',
      Postcode: 'LS1 4AP',
    });
    await press(provider, 'Send for approval');
    await expect(shown(provider, 'Waiting for approval')).toBeVisible();

    await server.open(coordinator);
    await press(coordinator, /New providers/);
    await press(coordinator, /Test Logistics Ltd/);
    await press(coordinator, 'Approve');
    await fill(coordinator, { 'All-inclusive rate': '19.50' });
    await press(coordinator, 'Approve');
    await expect(shown(coordinator, 'They can post shifts now')).toBeVisible();

    await server.open(provider);
    await press(provider, 'Post a request');
    await expect(shown(provider, 'Test Depot')).toBeVisible();
    await choose(provider, 'Role', 'Warehouse operative', 'warehouse');
    await fill(provider, {
      'People needed': '1',
      Date: '13/01/2027',
      Start: '09:00',
      End: '17:00',
    });
    await expect(shown(provider, '£156.00')).toBeVisible();
    await press(provider, 'Post request');
    await expect(shown(provider, 'Request posted')).toBeVisible();
  });

  await test.step('a seeker applies and onboards', async () => {
    await createAccount(server, seeker, 'Seeker', 'Sam Seeker', 'sam@test.example');
    await fillApplication(seeker);
    await press(seeker, 'Submit application');
    await bookMeeting(seeker, 'Book ID meeting', '14:00');
    await press(seeker, /Key information and terms/);
    await expect(shown(seeker, /At least £12.72 an hour/)).toBeVisible();
    await press(seeker, 'Accept the terms');

    await press(seeker, /Pay details/);
    await press(seeker, 'Add bank details');
    await fill(seeker, {
      'Name on the account': 'S Seeker',
      'Sort code': '08-99-99',
      'Account number': '66374958',
      'Your password': PASSWORD,
    });
    await press(seeker, 'Save');
    await expect(shown(seeker, 'Bank details saved')).toBeVisible();
    await press(seeker, 'Add tax details');
    await seeker.getByRole('radio', { name: /my first job/ }).click();
    await press(seeker, 'Save');
    await expect(shown(seeker, 'Tax details saved')).toBeVisible();
  });

  await test.step('the coordinator checks and activates them', async () => {
    await server.moveClock('2027-01-11T14:10');
    await server.open(coordinator);
    await press(coordinator, /ID checks/);
    await press(coordinator, 'Mark attended: Sam Seeker');
    await press(coordinator, 'Verify ID: Sam Seeker');
    await press(coordinator, 'Verify ID');
    await press(coordinator, 'Mark ID verified');
    for (const check of ['training', 'vetting']) {
      await coordinator.getByRole('dialog').waitFor({ state: 'hidden' });
      await press(coordinator, `Mark ${check} done`);
      await press(coordinator, 'Mark done');
    }
    await coordinator.getByRole('dialog').waitFor({ state: 'hidden' });
    await press(coordinator, 'Activate');
    await expect(shown(coordinator, 'They can claim shifts now')).toBeVisible();
  });

  await test.step('the seeker claims and works the shift, and the provider approves it', async () => {
    await server.open(seeker);
    await seeker.getByTestId('work').click();
    await press(seeker, 'Claim');
    await expect(shown(seeker, 'Shift booked')).toBeVisible();
    for (const [time, action] of [
      ['08:55', 'in'],
      ['17:00', 'out'],
    ]) {
      await server.moveClock(`2027-01-13T${time}`);
      await server.open(seeker, '/schedule');
      await press(seeker, `Check ${action}`);
      await expect(shown(seeker, `You are checked ${action}`)).toBeVisible();
    }
    await server.open(provider);
    await press(provider, /To approve/);
    await press(provider, 'Approve');
    await expect(shown(provider, 'Timesheet approved')).toBeVisible();
  });

  await test.step('on Monday the coordinator approves payroll and sends the invoice', async () => {
    await server.moveClock('2027-01-18T12:05');
    await server.open(coordinator, '/payroll');
    await press(coordinator, /11.*17 Jan/);
    await press(coordinator, 'Approve');
    await press(coordinator, 'Approve run');
    await expect(shown(coordinator, /^Mark as paid/)).toBeVisible();

    await server.moveClock('2027-01-18T12:10');
    await server.open(coordinator);
    await press(coordinator, /Invoices to send/);
    await press(coordinator, /Test Logistics Ltd/);
    await press(coordinator, 'Send');
    await press(coordinator, 'Send');
    await expect(shown(coordinator, 'Record payment')).toBeVisible();
  });

  await test.step('the provider pays by bank transfer, and the seeker has a payslip', async () => {
    await server.open(provider, '/invoices');
    await shown(provider, /INV-/).click();
    await press(provider, 'Pay £187.20');
    await expect(shown(provider, /Sort code 00-00-00/)).toBeVisible();
    await press(coordinator, 'Record payment');
    await fill(coordinator, { 'Bank reference': 'BACS 0001' });
    await press(coordinator, 'Record');
    await expect(shown(coordinator, /^Paid$/)).toBeVisible();
    await provider.reload();
    await expect(shown(provider, /^Paid$/)).toBeVisible();

    await server.open(seeker);
    await openTab(seeker, 'Earnings');
    await shown(seeker, 'Latest payslip').click();
    await expect(seeker).toHaveURL(/payslips\//);
    for (const amount of ['£104.00', '£12.55']) await expect(shown(seeker, amount)).toBeVisible();
  });

  expect(await server.check()).toMatch(/invariants hold/);
  for (const page of [provider, seeker]) await page.close();
});
