import { join } from 'node:path';
import { invitationRoutes } from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import type { Route } from '@flexshift/contract/core/route';
import { expect, type Page } from '@playwright/test';
import { build } from 'esbuild';
import type { Api, Client } from './client';

/** The app's list of screens, bundled without the screens themselves, which Node cannot load. */
async function loadRegistry() {
  const { outputFiles } = await build({
    stdin: {
      contents: "export * from './app-map'; export * from './registry';",
      resolveDir: join(import.meta.dirname, '../../apps/mobile/src/navigation'),
    },
    bundle: true,
    write: false,
    format: 'esm',
    external: ['@/*'],
    logLevel: 'error',
  });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0]!.text)}`);
}

/** For each address with a parameter: a route of the API, and the field of its first item that fits. */
const examples: Record<string, [path: string, field?: string]> = {
  'bookings/:id': ['/schedule?view=past'],
  'timesheets/:id': ['/timesheets?state=approved'],
  'shifts/:id': ['/shifts'],
  'trips/:id': ['/trips'],
  'long-term/:id': ['/offers', 'requestId'],
  'payslips/:id': ['/payslips'],
  'requests/:id': ['/requests?view=longTerm'],
  'requests/:id/team': ['/requests?view=longTerm'],
  'requests/:id/trips': ['/requests?view=longTerm'],
  'shifts/:id/candidates': ['/staffing/queue', 'firstGapId'],
  'tax-years/:year': ['/tax-years', 'year'],
  'invoices/:id': ['/invoices'],
  'seekers/:id': ['/seekers'],
  'providers/:id': ['/providers'],
  'payroll/runs/:id': ['/payroll/runs'],
  'payroll/workers/:workerId': ['/seekers?status=active'],
  'holiday/workers/:id': ['/seekers?status=active'],
  'candidates/:id': ['/workspace/candidates'],
  'employees/:id': ['/workspace/employees'],
  'messages/:id': ['/workspace/channels'],
  'join/:code': ['/workspace/application-code', 'code'],
};

async function addressOf(server: Client, api: Api, path: string) {
  if (path === 'accept-invitation') {
    const invite = { email: 'colleague@example.com', name: 'New Colleague' };
    const { link } = await (await server.as('coordinator'))(invitationRoutes.create, invite);
    return link.slice(link.indexOf('/accept-invitation'));
  }
  if (!path.includes(':')) return `/${path}`;
  expect(examples, 'an example for this address').toHaveProperty([path]);
  const [source, field = 'id'] = examples[path]!;
  const reply = await api({ method: 'GET', path: source } as Route).catch(() => null);
  const value = (reply?.items?.[0] ?? reply)?.[field];
  return value && `/${path.replace(/:\w+/, value)}`;
}

/** Opens each screen once, as the first account that may, and returns the names of any that it missed. */
export async function tourScreens(
  server: Client,
  page: Page,
  visit: (name: string) => Promise<void>,
) {
  const { mapFor, screens } = await loadRegistry();
  const visited = new Set<string>();

  async function tourAs(account: string | null, password?: string) {
    const api = account ? await server.as(account, password) : server.api;
    const { tabs, stacked } = mapFor(account ? await api(authRoutes.me) : null, screens);
    if (account) await server.signIn(page, account, '/', password);
    for (const name of [
      ...tabs.filter((tab) => !tab.isLocked).map((tab) => tab.screen),
      ...stacked,
    ]) {
      const address = !visited.has(name) && (await addressOf(server, api, screens[name].path));
      if (!address) continue;
      visited.add(name);
      await server.open(page, address);
      await visit(name);
    }
  }

  await tourAs(null);
  for (const account of ['seeker1', 'provider', 'coordinator', 'admin-a', 'employee-a'])
    await tourAs(account);
  for (const role of ['seeker', 'provider'] as const) {
    const login = { email: `new-${role}-${Date.now()}@example.com`, password: 'a long password' };
    await server.api(authRoutes.register, { role, ...login });
    await tourAs(login.email, login.password);
  }
  await tourAs('applicant1');
  return Object.keys(screens).filter((name) => !visited.has(name));
}

/** Sets the browser's font size, and lengthens the demo's names, for every page opened from now on. */
export async function crowdText(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  await page.addInitScript(() => {
    const { parse } = JSON;
    JSON.parse = (text, reviver) =>
      parse(
        String(text)
          .replace(/\b(Demo|Sample|Example|Madeup)\b/g, 'Wolstenholme-Abubakar')
          .replace(/\bDepot\b/g, 'Regional Distribution Centre'),
        reviver,
      );
  });
}
