import {
  BUSINESS_TIME_HEADER,
  pathFieldsOf,
  type InputOf,
  type RefusalBody,
  type ReplyOf,
  type Route,
} from '@flexshift/contract/core/route';
import type { InternalAxiosRequestConfig } from 'axios';
import { http } from '@/services/api/http';

type Headers = Record<string, string>;
type Handler<R extends Route> = (
  input: InputOf<R>,
  headers: Headers,
) => ReplyOf<R> | Promise<ReplyOf<R>>;

/** Thrown by a handler to refuse a call. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {}
}

/** Stands in for the server, beneath the real client. It knows the contract, but no business rules. */
export class FakeApi {
  now = '2027-01-13T10:00:00.000Z';
  isUnreachable = false;
  private handlers = new Map<Route, Handler<Route>>();
  private delays = new Map<Route, number>();
  private log: { route: Route; input: object; headers: Headers }[] = [];

  constructor() {
    http.defaults.adapter = (request) =>
      new Promise((resolve, reject) => {
        request.signal?.addEventListener?.('abort', reject);
        this.answer(request).then(resolve, reject);
      });
  }

  on<R extends Route>(route: R, reply: ReplyOf<R> | Handler<R>) {
    this.handlers.set(route, typeof reply === 'function' ? reply : () => reply);
  }

  refuse(route: Route, status: number, body: RefusalBody) {
    this.on(route, () => Promise.reject(new Refusal(status, body)));
  }

  delay(route: Route, ms: number) {
    this.delays.set(route, ms);
  }

  callsTo(route: Route) {
    return this.log.filter((call) => call.route === route);
  }

  private async answer(config: InternalAxiosRequestConfig) {
    if (this.isUnreachable) throw new Error('Network Error');
    const respond = (status: number, data: unknown) => {
      const headers = { [BUSINESS_TIME_HEADER]: this.now, 'content-type': 'application/json' };
      return { status, statusText: '', data, headers, config };
    };
    const call = this.match(config);
    if (!call) {
      return config.url === '/health'
        ? respond(200, {})
        : respond(404, { code: 'not_found', message: 'Not found' });
    }

    const { route, input, headers } = call;
    this.log.push(call);
    const delay = this.delays.get(route);
    if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
    try {
      return respond(200, await this.handlers.get(route)?.(input, headers));
    } catch (error) {
      if (error instanceof Refusal) return respond(error.status, error.body);
      throw error;
    }
  }

  private match({ method = '', url = '', data, headers }: InternalAxiosRequestConfig) {
    const [path = '', query] = url.split('?');
    const fixedPathsFirst = [...this.handlers.keys()].sort(
      (a, b) => pathFieldsOf(a).length - pathFieldsOf(b).length,
    );
    for (const route of fixedPathsFirst) {
      const found = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
      if (!found || route.method !== method.toUpperCase()) continue;
      const input = {
        ...found.groups,
        ...Object.fromEntries(new URLSearchParams(query)),
        ...(typeof data === 'string' && JSON.parse(data)),
      };
      return { route, input, headers: headers.toJSON() as Headers };
    }
  }
}
