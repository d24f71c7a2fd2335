import { authRoutes } from '@flexshift/contract/auth';
import { requestRoutes } from '@flexshift/contract/requests';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ROLE, startWorld } from '#test/world';

test('bad bodies get a refusal that names the cause', async () => {
  const { app } = await startWorld();
  const post = async (payload: string) => {
    const response = await app.inject({
      method: 'POST',
      url: '/auth/login',
      headers: { 'content-type': 'application/json' },
      payload,
    });
    return [response.statusCode, response.json().message];
  };
  expect(await post('{"email":')).toEqual([400, expect.stringContaining('JSON')]);
  expect(await post('[]')).toEqual([422, 'The body must be a JSON object']);
  expect(await post('{"constructor":1}')).toEqual([422, '"constructor" is not a field']);
  expect(await post(`{"a":${'['.repeat(20)}${']'.repeat(20)}}`)).toEqual([
    422,
    'The body is nested more than 8 deep',
  ]);
  expect(await post(`{"email":"${'a'.repeat(300_000)}"}`)).toEqual([
    413,
    expect.stringContaining('256 kB'),
  ]);
  expect(await post('{"email":{"a":1},"password":"x"}')).toEqual([422, 'Email must be text']);
});

test('a retry with the same idempotency key posts once', async () => {
  const { provider, db } = await startWorld();
  const request = {
    siteId: provider.siteId,
    role: ROLE,
    start: '2027-02-01T09:00',
    end: '2027-02-01T17:00',
    headcount: 2,
  };
  const key = { 'idempotency-key': 'first' };
  const [first, retry] = await Promise.all(
    [1, 2].map(() => provider.call(requestRoutes.post, request, key)),
  );
  expect(retry).toEqual(first);
  expect(await db.selectFrom('request').select('id').execute()).toHaveLength(1);
  expect(
    (await provider.send(requestRoutes.post, { ...request, headcount: 3 }, key)).statusCode,
  ).toBe(422);
});

test('an account past the rate limit is refused until the next minute, and nobody else is', async () => {
  const { provider, coordinator } = await startWorld(undefined, {
    env: { FLEXSHIFT_RATE_LIMIT: '60' },
  });
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() });
  onTestFinished(() => void vi.useRealTimers());
  for (let call = 0; call < 60; call++) await provider.call(authRoutes.me);
  expect(await provider.refusal(authRoutes.me)).toMatchObject({ status: 429 });
  await coordinator.call(authRoutes.me);
  vi.setSystemTime(Date.now() + 60_000);
  await provider.call(authRoutes.me);
});

test('replies carry security headers, and only listed origins may read them', async () => {
  const env = {
    FLEXSHIFT_CORS_ORIGINS: 'https://staff.example',
    FLEXSHIFT_METRICS_TOKEN: 'a-long-metrics-token',
  };
  const { app } = await startWorld(undefined, { env });
  const headersFor = async (origin: string) =>
    (await app.inject({ url: '/me', headers: { origin } })).headers;
  expect(await headersFor('https://staff.example')).toMatchObject({
    'access-control-allow-origin': 'https://staff.example',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
  expect(await headersFor('https://other.example')).not.toHaveProperty(
    'access-control-allow-origin',
  );

  expect((await app.inject('/metrics')).statusCode).toBe(401);
  const metrics = await app.inject({
    url: '/metrics',
    headers: { authorization: 'Bearer a-long-metrics-token' },
  });
  expect(metrics.body).toContain(
    'flexshift_request_seconds_count{method="GET",route="/me",status="401"} 2',
  );
});
