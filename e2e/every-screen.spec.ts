import { expect, test, useServer } from './support';
import { axeFaults, plainFaults, textFaults } from './support/faults';
import { crowdText, tourScreens } from './support/tour';

const server = useServer();

test.use({ viewport: { width: 360, height: 640 } });
test.setTimeout(15 * 60_000);

test('every screen opens on a small phone, light and dark, with no serious accessibility fault', async ({
  page,
}) => {
  const faults: string[] = [];
  const missed = await tourScreens(server, page, async (name) => {
    await page.emulateMedia({ colorScheme: 'light' });
    const found = [await plainFaults(page), await textFaults(page), await axeFaults(page)];
    await page.emulateMedia({ colorScheme: 'dark' });
    found.push(await axeFaults(page, ['color-contrast']));
    faults.push(...found.flat().map((fault) => `${name}: ${fault}`));
  });
  expect.soft(missed).toEqual([]);
  expect(faults).toEqual([]);
});

test('large text and long names split no word and cut nothing off', async ({ page }) => {
  const faults: string[] = [];
  await crowdText(page, 1.5);
  await tourScreens(server, page, async (name) => {
    faults.push(...(await textFaults(page)).map((fault) => `${name}: ${fault}`));
  });
  expect(faults).toEqual([]);
});
