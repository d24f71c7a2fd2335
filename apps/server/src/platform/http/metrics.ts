import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Services } from '../context';
import { TASK_QUEUE } from '../jobs';
import { unauthenticated } from '../refusal';
import { signatureOf } from '../secrets';

export function serveMetrics(
  app: FastifyInstance,
  { jobs, secrets }: Services,
  token: string,
): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'flexshift_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const waiting = new Gauge({
    name: 'flexshift_tasks_waiting',
    help: 'Background tasks in the queue',
    registers: [registry],
  });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'none',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  // Comparing signatures, not the text, leaks nothing through timing.
  const expected = signatureOf(secrets.signingKey, `Bearer ${token}`);
  app.get('/metrics', async (request, reply) => {
    if (signatureOf(secrets.signingKey, request.headers.authorization ?? '') !== expected) {
      throw unauthenticated('Send the metrics token as a bearer token');
    }
    waiting.set(await jobs.getQueueSize(TASK_QUEUE));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
