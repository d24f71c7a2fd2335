import { attendanceRoutes } from '@flexshift/contract/attendance';
import { authRoutes } from '@flexshift/contract/auth';
import { placementRoutes } from '@flexshift/contract/placements';
import { qualificationRoutes } from '@flexshift/contract/qualifications';
import { requestRoutes } from '@flexshift/contract/requests';
import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();

test('a rural care home posts three months of nights once, and a team of four covers them and is paid', async ({
  page,
}) => {
  test.setTimeout(300_000);
  // The demo's own night rota makes way, which frees its carers.
  const home = await server.as('provider-care');
  const [old] = (await home(requestRoutes.list, { view: 'longTerm' })).items;
  await home(requestRoutes.cancel, { id: old.id });
  // That would leave six within reach, which is just enough for two places.
  const { id: workerId } = await (await server.as('carer6'))(authRoutes.me);
  await (
    await server.as('coordinator')
  )(qualificationRoutes.remove, { workerId, code: 'care-certificate' });

  const id =
    await test.step('the manager posts it, and learns at once how hard it will be', async () => {
      await server.signIn(page, 'provider-care', '/requests');
      await press(page, 'Post a request');
      await press(page, /^Role/);
      await page.getByRole('dialog').locator('input').fill('night carer');
      await page.getByRole('radio', { name: /^Care assistant/ }).click();
      await page.getByLabel('People needed').fill('2');
      await page.getByRole('radio', { name: 'Long-term' }).click();
      await page.getByLabel('First date').fill('2027-01-16');
      await page.getByLabel('Start', { exact: true }).fill('20:00');
      await page.getByLabel('End', { exact: true }).fill('08:00');
      await page.getByRole('radio', { name: 'Every day' }).click();
      await press(page, '3 months');

      // 91 nights, one of them an hour short when the clocks go forward.
      await expect(shown(page, '£21.50 × 1,091 h × 2 people · 91 shifts')).toBeVisible();
      await expect(shown(page, '£46,913.00')).toBeVisible();
      await expect(shown(page, 'No one person can work all of this')).toBeVisible();
      await expect(shown(page, /^Hard to staff$/)).toBeVisible();
      await press(page, 'Post request');
      await expect(shown(page, '0 of 182 filled')).toBeVisible();
      return page.url().split('/').at(-1)!;
    });

  await test.step('a carer finds it in search as one full-time role, and commits to a rota line', async () => {
    await server.signIn(page, 'carer4', '/shifts');
    const role = page.getByTestId('work').filter({ hasText: 'Fellside House' });
    await expect(role).toHaveCount(1);
    await expect(role).toContainText('Full-time');
    await role.getByRole('button', { name: 'See role' }).click();
    await press(page, 'Commit to 47 shifts');
    await press(page, 'Commit');
    await expect(shown(page, '47 shifts to come.')).toBeVisible();
  });

  await test.step('another is invited, and takes the other line', async () => {
    await server.signIn(page, 'provider-care', `/requests/${id}`);
    await press(page, 'Invite');
    await press(page, 'Invite Dylan Sample');
    await expect(shown(page, /^Invited$/)).toBeVisible();
    await server.signIn(page, 'carer2', '/offers');
    await press(page, 'Choose a rota line or weekdays');
    await page.getByRole('radio', { name: /^Line B/ }).click();
    await press(page, 'Commit to 44 shifts');
    await press(page, 'Commit');
    await expect(shown(page, '44 shifts to come.')).toBeVisible();
  });

  const partner = await server.as('carer1');
  await test.step('the manager sees every night covered by a steady team', async () => {
    await partner(placementRoutes.commit, { id, line: 'A' });
    await (
      await server.as('carer5')
    )(placementRoutes.commit, { id, line: 'B' });
    await server.signIn(page, 'provider-care', `/requests/${id}`);
    await expect(shown(page, '182 of 182 filled')).toBeVisible();
    await expect(shown(page, '100%')).toBeVisible();
    await press(page, /^Saturday 16 January, 2 of 2 filled/);
    await expect(page.getByRole('dialog')).toContainText('Cora Demo');
    await expect(page.getByRole('dialog')).toContainText('Fraser Madeup');
  });

  await test.step('the first two nights are worked and approved', async () => {
    const { booked } = await partner(placementRoutes.role, { id });
    await server.signIn(page, 'carer4', '/schedule');
    for (const [night, day] of [16, 17].entries()) {
      for (const [time, label, route] of [
        [`2027-01-${day}T19:50`, 'Check in', attendanceRoutes.checkIn],
        [`2027-01-${day + 1}T08:00`, 'Check out', attendanceRoutes.checkOut],
      ] as const) {
        await server.moveClock(time);
        await partner(route, { id: booked[night].id });
        await server.open(page, '/schedule');
        const clocked = page.waitForResponse(/check-(in|out)$/);
        await press(page, label);
        expect((await clocked).ok()).toBe(true);
      }
    }
    await server.signIn(page, 'provider-care', '/timesheets');
    await press(page, /^Approve \d+ as clocked/);
    await press(page, 'Approve');
    await expect(page.getByRole('button', { name: /as clocked/ })).toBeHidden();
  });

  await test.step('the payslip shows both nights, with holiday on top', async () => {
    await server.moveClock('2027-01-19T12:30');
    await server.signIn(page, 'carer4');
    await openTab(page, 'Earnings');
    await shown(page, 'Latest payslip').click();
    await expect(page).toHaveURL(/payslips\//);
    // 24 h at £13.90, and 12.07% of each night.
    await expect(shown(page, '£333.60')).toBeVisible();
    await expect(shown(page, '£40.26')).toBeVisible();
  });
});
