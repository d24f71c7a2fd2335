import type { InputOf, ReplyOf, Route } from '@flexshift/contract/core/route';
import type { FastifyInstance } from 'fastify';
import type { Context, Services, SignedIn } from './context';

/** The caller's network address, for throttling. */
export interface Caller {
  address: string;
}

export interface Handler {
  route: Route;
  /** Runs outside a workspace's transaction and its row-level security. */
  crossesTenants?: true;
  run(ctx: Context, input: unknown, caller: Caller): unknown;
}

type ContextFor<R extends Route> = R['access'] extends 'public' ? Context : SignedIn;

export function handle<R extends Route>(
  route: R,
  run: (ctx: ContextFor<R>, input: InputOf<R>, caller: Caller) => ReplyOf<R> | Promise<ReplyOf<R>>,
): Handler {
  return { route, run: run as Handler['run'] };
}

/** Runs every minute for each tenant. It does whatever is due by `ctx.now`, and is safe to repeat. */
export interface Sweep {
  name: string;
  agencyOnly?: true;
  run(ctx: Context): Promise<unknown>;
}

/** Work that runs after the transaction that queued it. A crash runs it again, so it is safe to repeat. */
export interface Task<Payload extends object = object> {
  name: string;
  run(ctx: Context, payload: Payload): Promise<unknown>;
}

/** Something that always holds. The query counts the rows that break it, as `broken`. */
export interface Invariant {
  name: string;
  query: string;
}

export interface Module {
  handlers?: Handler[];
  sweeps?: Sweep[];
  tasks?: Task[];
  invariants?: Invariant[];
  /** For what is not a request and a reply, such as a WebSocket. */
  plugin?(app: FastifyInstance, services: Services): void | Promise<void>;
}
