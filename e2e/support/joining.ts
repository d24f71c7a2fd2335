import type { Page } from '@playwright/test';
import type { Client } from './client';
import { press, shown } from './index';

export const PASSWORD = 'three plain words';

/** Types into fields by their exact labels: in the top sheet, if one is open. */
export async function fill(page: Page, values: Record<string, string>) {
  const within =
    (await page.locator('[aria-modal]').count()) > 0 ? page.getByRole('dialog').last() : page;
  for (const [label, value] of Object.entries(values))
    await within.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
}

export async function choose(page: Page, field: string, option: string, search?: string) {
  await press(page, new RegExp(`^${field}`));
  if (search) await fill(page, { Search: search });
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click();
}

export async function createAccount(
  server: Client,
  page: Page,
  as: 'Seeker' | 'Provider',
  name: string,
  email: string,
) {
  await server.open(page);
  await press(page, as === 'Seeker' ? /I am looking for work/ : /My business needs staff/);
  await shown(page, 'Join as').waitFor();
  await fill(page, { 'Your name': name, Email: email, Password: PASSWORD });
  await press(page, 'Create account');
}

export async function fillApplication(page: Page) {
  await fill(page, {
    'Date of birth': '16/06/1995',
    Phone: '07700 900123',
    'Home postcode': 'ls2 7ey',
  });
  await choose(page, 'Right to work', 'British or Irish citizen');
  await choose(page, 'Skills', 'Warehouse operative', 'warehouse');
}

export async function bookMeeting(page: Page, button: string, time: string) {
  await press(page, button);
  await page.getByRole('radio', { name: time }).click();
  await press(page, 'Book');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
