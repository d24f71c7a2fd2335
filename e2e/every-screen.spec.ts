import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { invitationRoutes } from '@flexshift/contract/accounts';
import { authRoutes } from '@flexshift/contract/auth';
import type { Route } from '@flexshift/contract/core/route';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { expect, test, useServer } from './support';
import type { Api } from './support/client';

/** The app's list of screens, bundled without the screens themselves, which Node cannot load. */
async function loadRegistry() {
  const { outputFiles } = await build({
    stdin: {
      contents: "export * from './app-map'; export * from './registry';",
      resolveDir: join(import.meta.dirname, '../apps/mobile/src/navigation'),
    },
    bundle: true,
    write: false,
    format: 'esm',
    external: ['@/*'],
    logLevel: 'error',
  });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0]!.text)}`);
}

const server = useServer();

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

async function addressOf(api: Api, path: string) {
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

async function faultsOn(page: Page, colorScheme: string) {
  const faults = await page.evaluate(() => {
    const name = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 40);
    const controls = [
      ...document.querySelectorAll(
        'button, input, a, [role=radio], [role=checkbox], [role=switch]',
      ),
    ];
    // Seven days across a 360-point screen are a little narrower.
    const isDay = (control: Element) => /\d{4}/.test(control.ariaLabel ?? '');
    const small = controls.filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return control.checkVisibility() && Math.min(width, height) < 43.5 && !isDay(control);
    });
    const raw =
      /\b(undefined|NaN|null|Invalid DateTime)\b|[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|stopped working|could not load/;
    return [
      ...small.map((control) => `under 44 points: ${name(control)}`),
      ...(raw.exec(document.body.innerText)?.slice(0, 1) ?? []).map((text) => `shows "${text}"`),
    ];
  });
  const { violations } = await new AxeBuilder({ page })
    .options({
      resultTypes: ['violations'],
      ...(colorScheme === 'dark' && { runOnly: ['color-contrast'] }),
    })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...faults,
    ...serious.map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  ];
}

test.use({ viewport: { width: 360, height: 640 } });

test('every screen opens on a small phone, light and dark, with no serious accessibility fault', async ({
  page,
}) => {
  test.setTimeout(15 * 60_000);
  const { mapFor, screens } = await loadRegistry();
  const visited = new Set<string>();
  const faults: string[] = [];

  async function tour(account: string | null, password?: string) {
    const api = account ? await server.as(account, password) : server.api;
    const { tabs, stacked } = mapFor(account ? await api(authRoutes.me) : null, screens);
    if (account) await server.signIn(page, account, '/', password);
    for (const name of [
      ...tabs.filter((tab) => !tab.isLocked).map((tab) => tab.screen),
      ...stacked,
    ]) {
      const address = !visited.has(name) && (await addressOf(api, screens[name].path));
      if (!address) continue;
      visited.add(name);
      await server.open(page, address);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        faults.push(
          ...(await faultsOn(page, colorScheme)).map(
            (fault) => `${name}, ${colorScheme}: ${fault}`,
          ),
        );
      }
    }
  }

  await tour(null);
  for (const account of ['seeker1', 'provider', 'coordinator', 'admin-a', 'employee-a'])
    await tour(account);
  for (const role of ['seeker', 'provider'] as const) {
    const login = { email: `new-${role}@example.com`, password: 'a long password' };
    await server.api(authRoutes.register, { role, ...login });
    await tour(login.email, login.password);
  }
  await tour('applicant1');

  expect.soft(Object.keys(screens).filter((name) => !visited.has(name))).toEqual([]);
  expect(faults).toEqual([]);
});
