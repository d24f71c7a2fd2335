import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { conflict, invalid, Refusal } from '../refusal';

// Lost connections, a shutdown and a start-up in progress.
const DATABASE_AWAY = /^(08...|57P0.|53300|ECONN\w+|EPIPE)$/;

function refusalOf(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413)
    return new Refusal(
      413,
      'too_large',
      'That is too large. The limit is 256 kB, or 5 MB for a file.',
    );
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'invalid_input', error.message);
  if (DATABASE_AWAY.test(error.code) || error.message.startsWith('Connection terminated')) {
    return new Refusal(
      503,
      'unavailable',
      "We can't reach our records just now. Try again in a moment.",
    );
  }
  // The database's own guards, reached only when two changes race past an operation's checks.
  if (error.code === '23505' || error.code === '23P01') {
    return conflict('conflict', 'Somebody else has just changed that. Refresh and try again.');
  }
  if (error.code === '22003') return invalid('invalid_input', 'A number is too large');
  return null;
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalOf(error);
  if (!refusal)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const { status, code, message, fields } =
    refusal ?? new Refusal(500, 'fault', 'Something went wrong on our side. Please try again.');
  if (status === 429) void reply.header('retry-after', 60);
  void reply.status(status).send({ code, message, fields });
}
