import { requestFor } from '@flexshift/contract/core/request';
import {
  commonRefusals,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@flexshift/contract/core/route';
import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';

/** Calls routes over HTTP as one person, and holds every answer to the contract. */
export function clientFor(app: FastifyInstance, accessToken?: string) {
  async function send(route: Route, input?: object, headers: Record<string, string> = {}) {
    const { method, url, body } = requestFor(route, input);
    return app.inject({
      method,
      url,
      payload: route.upload ? Buffer.from(body as Uint8Array) : body,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(route.upload && { 'content-type': 'application/octet-stream' }),
        ...headers,
      },
    });
  }
  return {
    accessToken,
    /** The raw response. */
    send,
    /** The reply of a call that must succeed. */
    async call<R extends Route>(
      route: R,
      input?: InputOf<R>,
      headers?: Record<string, string>,
    ): Promise<ReplyOf<R>> {
      const response = await send(route, input, headers);
      if (response.statusCode !== 200)
        throw new Error(`${route.method} ${route.path}: ${response.statusCode} ${response.body}`);
      if (route.reply === 'file') {
        const fileName = /filename="?([^";]+)/.exec(
          String(response.headers['content-disposition']),
        )?.[1];
        return {
          fileName,
          contentType: response.headers['content-type'],
          bytes: response.rawPayload,
        } as ReplyOf<R>;
      }
      const reply = response.json();
      route.reply.validateSync(reply, { strict: true });
      expect(reply, 'a reply has only the fields in its contract').toEqual(
        route.reply.cast(reply, { stripUnknown: true }),
      );
      return reply;
    },
    /** `{ status, code, message, fields }` of a call that must be refused. */
    async refusal<R extends Route>(route: R, input?: InputOf<R> | object) {
      const response = await send(route, input);
      expect(response.statusCode, response.body).toBeGreaterThanOrEqual(400);
      const refusal = response.json();
      expect([...commonRefusals, ...(route.refusals ?? [])], refusal.message).toContain(
        refusal.code,
      );
      return { status: response.statusCode, ...refusal };
    },
  };
}
