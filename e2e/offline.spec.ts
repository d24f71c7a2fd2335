import { expect, openTab, press, shown, test, useServer } from './support';

const server = useServer();

test('Acceptance check 9: offline, the saved board is shown with the banner, and Claim is disabled', async ({
  page,
  context,
}) => {
  await server.signIn(page, 'seeker1', '/shifts');
  const cards = page.getByTestId('work');
  const claim = page.getByRole('button', { name: /^Claim/ }).first();
  const banner = page.getByTestId('offline-banner').filter({ visible: true });
  await expect(claim).toBeEnabled();
  const firstCard = await cards.first().getByRole('button').first().innerText();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('grossPence');
  await expect
    .poll(() =>
      page.evaluate(async () =>
        (await (await caches.open((await caches.keys())[0] ?? '')).keys())
          .map(({ url }) => url)
          .join(),
      ),
    )
    .toMatch(/EarningsScreen|MoreScreen/);

  await context.setOffline(true);
  await expect(banner).toContainText("You're offline");
  await expect(claim).toBeDisabled();

  await test.step('and again after a restart', async () => {
    await page.reload();
    await expect(banner).toBeVisible();
    await expect(cards.first().getByRole('button').first()).toHaveText(firstCard, {
      useInnerText: true,
    });
    await expect(claim).toBeDisabled();
    await expect(claim).toContainText("You're offline");
  });

  await test.step('a screen that was never opened says so, and fills in on reconnecting', async () => {
    await openTab(page, 'Earnings');
    await expect(shown(page, 'No connection')).toBeVisible();
    await context.setOffline(false);
    await expect(shown(page, 'Latest payslip')).toBeVisible();
    await expect(banner).toHaveCount(0);
  });
});

test('a call that takes over 10 seconds is abandoned, and a retry is offered', async ({ page }) => {
  await server.signIn(page, 'seeker2', '/more');
  await page.route(`${server.url}/schedule*`, () => {}, { times: 1 });
  await openTab(page, 'Schedule');
  await expect(shown(page, 'The server took too long to answer')).toBeVisible();
  await press(page, 'Try again');
  await expect(page.getByTestId('booking')).toBeVisible();
});
