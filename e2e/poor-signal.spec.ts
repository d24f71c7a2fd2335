import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, useServer } from './support';

const server = useServer();

test.use({ viewport: { width: 360, height: 640 } });

test('the app comes back online on a signal that takes 4 seconds to answer', async ({
  page,
  context,
}) => {
  await server.signIn(page, 'seeker2', '/schedule');
  const checkIn = page.getByRole('button', { name: /^Check in/ });
  await context.setOffline(true);
  await expect(checkIn).toBeDisabled();

  await page.route('**/health', (route) => sleep(4000).then(() => route.continue()));
  await context.setOffline(false);
  await expect(checkIn).toBeEnabled();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
