import { employeeRoutes } from '@flexshift/contract/staff';
import { expect, openTab, press, shown, test, useServer } from './support';
import { choose, fill } from './support/joining';

const server = useServer();

test("Acceptance check 11: workspace A's Employees shows nobody from workspace B", async ({
  page,
}) => {
  const { items: inB } = await (await server.as('admin-b'))(employeeRoutes.list, {});
  expect(inB.length).toBeGreaterThan(0);
  await server.signIn(page, 'admin-a');
  await openTab(page, 'Employees');
  await expect(shown(page, 'Farah Example')).toBeVisible();
  for (const { name } of inB) await expect(page.getByText(name)).toHaveCount(0);

  await fill(page, { 'Search by name or role': inB[0]!.name });
  await expect(shown(page, 'Nobody matches')).toBeVisible();
  await server.open(page, `/employees/${inB[0]!.id}`);
  await expect(shown(page, "We couldn't find that employee")).toBeVisible();
});

test('an admin copies a week, publishes it, and changes it within the rest rules', async ({
  page,
}) => {
  await server.signIn(page, 'admin-a', '/rota?week=2027-01-25');
  await press(page, 'Copy the week before');
  await press(page, 'Publish 7 shifts');
  await press(page, 'Publish');
  await expect(shown(page, '7 shifts published')).toBeVisible();

  await shown(page, 'Farah Example').click();
  await choose(page, 'Employee', 'Eli Sample');
  await fill(page, { Start: '15:00', End: '23:00' });
  await press(page, 'Save and publish');
  await expect(shown(page, 'Leaves less than 11 hours of rest')).toBeVisible();
  await fill(page, { End: '21:00' });
  await press(page, 'Save and publish');
  await shown(page, /^15:00–21:00$/).click();
  await press(page, 'Remove shift');
  await press(page, 'Remove');
  await expect(page.getByText('15:00–21:00')).toHaveCount(0);
});

test('a candidate applies, and is interviewed, hired, rostered, paid and invoiced', async ({
  page: admin,
  browser,
}) => {
  test.setTimeout(300_000);
  const zoe = await (await browser.newContext()).newPage();

  await test.step('apply with the code', async () => {
    await server.signIn(admin, 'admin-a', '/candidates');
    await press(admin, 'Application link');
    const code = await shown(admin, /^\w{5}-\w{5}$/).innerText();
    await server.open(zoe, '/welcome');
    await shown(zoe, 'Apply with a code').click();
    await fill(zoe, { Code: code.toLowerCase() });
    await press(zoe, 'Continue');
    await fill(zoe, {
      'Full name': 'Zoë Łąka',
      'Date of birth': '1995-02-03',
      Email: 'zoe@demo.example',
      'Job wanted': 'Cleaner',
    });
    await press(zoe, 'Send application');
    await expect(shown(zoe, 'Application sent')).toBeVisible();
  });

  await test.step('interview and hire', async () => {
    await server.open(admin, '/candidates');
    await shown(admin, 'Zoë Łąka').click();
    await press(admin, 'Book interview');
    await admin.getByRole('dialog').getByRole('radio', { name: /10:00/ }).click();
    await press(admin, 'Book');
    await expect(admin.getByRole('radio', { name: 'Interview', exact: true })).toBeChecked();
    await server.moveClock('2027-01-19T11:00');
    await admin.reload();
    await press(admin, /^Mark attended/);
    await expect(shown(admin, /^Attended$/)).toBeVisible();

    await press(admin, 'Hire');
    await choose(admin, 'Role', 'Cleaner');
    await fill(admin, { 'Hourly pay': '12' });
    await press(admin, 'Hire');
    await expect(shown(admin, 'Rate must be above minimum wage')).toBeVisible();
    await fill(admin, { 'Hourly pay': '15' });
    await press(admin, 'Hire');
    await admin.getByRole('checkbox', { name: /Right to work checked/ }).click();
    await expect(admin.getByRole('checkbox', { name: /Right to work checked/ })).toBeChecked();
  });

  await test.step('invite', async () => {
    await press(admin, 'Invite to the app');
    await press(admin, 'Create invitation');
    const link = new URL(await admin.getByTestId('one-time-link').innerText());
    await zoe.goto(server.url + link.pathname + link.search + link.hash);
    await fill(zoe, { Password: 'a-long-enough-password' });
    await press(zoe, 'Create account');
    await expect(zoe.getByRole('tab', { name: 'Rota' })).toBeVisible();
  });

  await test.step('roster: a draft stays hidden until it is published', async () => {
    await server.open(admin, '/rota');
    await press(admin, 'Add shift');
    await choose(admin, 'Employee', 'Zoë Łąka');
    await fill(admin, { Date: '2027-01-21', Start: '08:00', End: '16:00', 'Unpaid break': '0' });
    await press(admin, 'Save shift');
    await expect(shown(admin, /^Draft$/)).toBeVisible();
    await server.open(zoe, '/schedule');
    await expect(zoe.getByText('Riverside Hall')).toHaveCount(0);
    await press(admin, 'Publish 1 shift');
    await press(admin, 'Publish');
    await expect(shown(admin, '1 shift published')).toBeVisible();
    await zoe.reload();
    await expect(shown(zoe, /Riverside Hall/)).toBeVisible();
  });

  await test.step('record the hours that she forgot to check in for', async () => {
    await server.moveClock('2027-01-21T17:00');
    await server.open(admin, '/rota');
    await shown(admin, 'Zoë Łąka').click();
    await press(admin, 'Record hours');
    await press(admin, 'Approve hours');
    await expect(shown(admin, 'Its hours are recorded.')).toBeVisible();
  });

  await test.step('pay', async () => {
    await server.moveClock('2027-01-25T12:30');
    await server.open(admin, '/payroll');
    await shown(admin, /18 Jan/).click();
    await press(admin, 'Approve');
    await press(admin, 'Approve run');
    await expect(shown(admin, /^Mark as paid/)).toBeVisible();
    await server.open(zoe, '/earnings');
    await shown(zoe, 'Latest payslip').click();
    await expect(shown(zoe, '£120.00')).toBeVisible();
    await expect(shown(zoe, /£14\.48/)).toBeVisible();
  });

  await test.step('invoice', async () => {
    await server.open(admin, '/invoices');
    await shown(admin, /18 Jan/).click();
    await expect(shown(admin, /Cleaner/)).toBeVisible();
    await expect(shown(admin, '£192.00')).toBeVisible();
    await press(admin, 'Issue');
    await press(admin, 'Issue');
    await expect(shown(admin, /INV-0+\d$/)).toBeVisible();
  });
  await zoe.context().close();
});
