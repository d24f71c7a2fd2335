import { authRoutes } from '@flexshift/contract/auth';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Refusal } from '@/test/fake-api';
import { account, freshDevice } from '@/test/launch';
import { businessNow } from '../clock';
import { currentSession, readSavedSession, restoreSession } from '../session';
import { signOut } from '../sign-in';
import { callApi } from './client';
import { watchConnection } from './connection';

const renewed = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const expired = { code: 'unauthenticated', message: 'Please sign in again' };
const callMe = () => callApi(authRoutes.me, {});
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  api = await freshDevice();
  await restoreSession();
});

afterEach(() => jest.useRealTimers());

async function after(ms, call) {
  const outcome = call.catch((error) => error);
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

describe('once the access token has expired', () => {
  beforeEach(() => {
    api.on(authRoutes.refresh, renewed);
    api.on(authRoutes.me, (_, { authorization }) => {
      if (authorization !== 'Bearer new-access') throw new Refusal(401, expired);
      return account();
    });
  });

  test('three calls refused together and a fourth refused after the refresh share that refresh', async () => {
    api.delay(authRoutes.me, 500);
    const late = callMe();
    await jest.advanceTimersByTimeAsync(1);
    api.delay(authRoutes.me, 10);
    api.delay(authRoutes.refresh, 100);

    const replies = await after(1000, Promise.all([callMe(), callMe(), callMe(), late]));

    expect(replies).toEqual(Array(4).fill(account()));
    expect(api.callsTo(authRoutes.refresh)).toHaveLength(1);
    expect(api.callsTo(authRoutes.me)).toHaveLength(8);
    expect((await readSavedSession()).tokens).toEqual(renewed);
  });

  test('a refresh that times out keeps the tokens, and the next call tries again', async () => {
    api.delay(authRoutes.refresh, 60_000);
    expect(await after(10_000, callMe())).toMatchObject({ code: 'timeout' });
    expect((await readSavedSession()).tokens.refreshToken).toBe('refresh');

    api.delay(authRoutes.refresh, 0);
    expect(await callMe()).toEqual(account());
  });

  test('a refresh that meets a server fault keeps the tokens', async () => {
    api.refuse(authRoutes.refresh, 503, { code: 'unavailable', message: 'Try again soon' });
    await expect(callMe()).rejects.toMatchObject({ status: 503 });
    expect(currentSession.get()).not.toBeNull();
  });

  test('a refused refresh signs out', async () => {
    api.refuse(authRoutes.refresh, 401, expired);
    await expect(callMe()).rejects.toMatchObject({ status: 401 });
    expect(currentSession.get()).toBeNull();
    expect(await readSavedSession()).toBeNull();
  });

  test('a refresh that is answered after sign-out stores nothing', async () => {
    api.delay(authRoutes.refresh, 100);
    const call = after(50, callMe());
    await jest.advanceTimersByTimeAsync(10);
    await signOut();
    await jest.advanceTimersByTimeAsync(200);
    expect(await call).toMatchObject({ status: 401 });
    expect(await readSavedSession()).toBeNull();
  });
});

test('a call is abandoned after 10 seconds, without going offline', async () => {
  api.delay(authRoutes.me, 9_999);
  expect(await after(9_999, callMe())).toEqual(account());
  api.delay(authRoutes.me, 10_001);
  expect(await after(10_000, callMe())).toMatchObject({ code: 'timeout', isTemporary: true });
  expect(onlineManager.isOnline()).toBe(true);
});

test('a call that cannot reach the server takes the app offline, until the probe is answered', async () => {
  api.isUnreachable = true;
  await expect(callMe()).rejects.toThrow("You're offline");
  expect(onlineManager.isOnline()).toBe(false);
  api.isUnreachable = false;
  await callMe();
  expect(onlineManager.isOnline()).toBe(false);
  const stop = watchConnection();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  stop();
});

test("business time follows the server's clock, not the phone's", async () => {
  api.now = '2031-05-01T08:00:00.000Z';
  await callMe();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(businessNow()).toBe('2031-05-01T08:01:00.000Z');
});
