import { authRoutes } from '@flexshift/contract/auth';
import { requestFor } from '@flexshift/contract/core/request';
import type { InputOf, ReplyOf, Route } from '@flexshift/contract/core/route';
import { demoRoutes } from '@flexshift/contract/demo';
import type { Page } from '@playwright/test';
import { settle } from './browser';

export type Api = <R extends Route>(route: R, input?: InputOf<R>) => Promise<ReplyOf<R>>;

/** Drives one running server, by its API and through the app. `seeker1` is seeker1@demo.example. */
export class Client {
  constructor(public url = '') {}

  /** Calls as nobody. A refusal throws, with its message. */
  api: Api = (route, input) => this.call(route, input);

  async as(account: string, password?: string): Promise<Api> {
    const { accessToken } = await this.login(account, password);
    return (route, input) => this.call(route, input, accessToken);
  }

  async open(page: Page, path = '/') {
    await page.goto(`${this.url}/app${path}`);
    await settle(page);
  }

  /** Opens the app at `path`, already signed in. */
  async signIn(page: Page, account: string, path = '/', password?: string) {
    const tokens = await this.login(account, password);
    const me = await this.call(authRoutes.me, {}, tokens.accessToken);
    await page.goto(`${this.url}/health`);
    await page.evaluate(
      (session) => {
        localStorage.clear();
        localStorage.setItem('session', JSON.stringify(session));
      },
      { accountId: me.id, tokens },
    );
    await this.open(page, path);
  }

  /** Takes a UK wall-clock time or an instant. */
  async moveClock(to: string) {
    await (
      await this.as('coordinator')
    )(demoRoutes.moveClock, { to });
  }

  private login(account: string, password = 'demo-password') {
    const email = account.includes('@') ? account : `${account}@demo.example`;
    return this.api(authRoutes.login, { email, password });
  }

  private async call<R extends Route>(
    route: R,
    input?: object,
    token?: string,
  ): Promise<ReplyOf<R>> {
    const { method, url, body } = requestFor(route, input);
    const response = await fetch(this.url + url, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': `application/${route.upload ? 'octet-stream' : 'json'}` }),
      },
      body: route.upload ? (body as BodyInit) : body && JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${url}: ${response.status} ${await response.text()}`);
    if (route.reply !== 'file') return response.json();
    return { bytes: new Uint8Array(await response.arrayBuffer()) } as ReplyOf<R>;
  }
}
