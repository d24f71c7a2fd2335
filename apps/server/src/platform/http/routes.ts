import {
  BUSINESS_TIME_HEADER,
  IDEMPOTENCY_HEADER,
  type FileReply,
} from '@flexshift/contract/core/route';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { AGENCY_ID, type Actor, type Context, type Services, type SignedIn } from '../context';
import { asWorkspace } from '../database/isolation';
import type { Handler } from '../module';
import { forbidden, unauthenticated } from '../refusal';
import { once } from './deduplicate';
import { inputReaderFor } from './input';
import type { LimitRate } from './rate-limit';

const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

/** Gives the token's account, or refuses. */
export type Authenticate = (accessToken: string) => Actor | Promise<Actor>;

declare module 'fastify' {
  interface FastifyInstance {
    authenticate: Authenticate;
  }
  interface FastifyRequest {
    actor: Actor | null;
  }
}

function run(
  { route, run: operation, crossesTenants }: Handler,
  ctx: Context,
  request: FastifyRequest,
  input: object,
): unknown {
  const caller = { address: request.ip };
  const key = route.deduplicated && ctx.actor ? request.headers[IDEMPOTENCY_HEADER] : undefined;
  const perform = async (inner: Context): Promise<unknown> =>
    typeof key === 'string'
      ? once(inner as SignedIn, key, [route.path, input], (tx) => operation(tx, input, caller))
      : operation(inner, input, caller);
  return ctx.tenantId === AGENCY_ID || crossesTenants ? perform(ctx) : asWorkspace(ctx, perform);
}

export function mountHandler(
  app: FastifyInstance,
  services: Services,
  limitRate: LimitRate,
  handler: Handler,
): void {
  const { route } = handler;
  const readInput = inputReaderFor(route);
  app.route({
    method: route.method,
    url: route.path,
    ...(route.upload && { bodyLimit: MAX_UPLOAD_BYTES }),
    // Before the body is read, so that a stranger cannot make the server parse an upload.
    onRequest: async (request, reply) => {
      void reply
        .header(BUSINESS_TIME_HEADER, services.clock.now())
        .header('cache-control', 'no-store');
      if (route.access === 'public') return limitRate(request.ip);
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (!token) throw unauthenticated('Please sign in');
      request.actor = await app.authenticate(token);
      limitRate(request.actor.id);
      if (!route.access.includes(request.actor.role)) throw forbidden();
    },
    handler: async (request, reply) => {
      const { actor } = request;
      const ctx = {
        db: services.pool,
        now: services.clock.now(),
        tenantId: actor?.tenantId ?? AGENCY_ID,
        actor,
        services,
      };
      const result = await run(handler, ctx, request, readInput(request));
      if (route.reply !== 'file') return result;
      const { fileName, contentType, bytes } = result as FileReply;
      return reply
        .type(contentType)
        .header('content-disposition', contentDisposition(fileName))
        .send(bytes);
    },
  });
}
