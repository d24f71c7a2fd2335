import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { flexshift, scratchFolder, serve } from '#test/command';
import { onPostgres, openTestDatabase } from '#test/databases';

const boss = { email: 'boss@test.example', password: 'a-test-password' };

/** Settings for an unused database on the project's engine. */
async function newHome() {
  const FLEXSHIFT_DATA = scratchFolder();
  if (!onPostgres()) return { FLEXSHIFT_DATA };
  const database = await openTestDatabase({ blank: true });
  onTestFinished(database.close);
  return { FLEXSHIFT_DATA, DATABASE_URL: database.url };
}

test(
  'a new agency is empty, takes commands while it runs, and moves to another database by backup',
  { timeout: 600_000 },
  async () => {
    const old = { FLEXSHIFT_DATA: scratchFolder() };
    const server = await serve(['serve'], old);
    expect((await server.send('GET', '/demo')).status).toBe(404);
    expect(
      (
        await server.send('POST', '/auth/login', '', {
          email: 'coordinator@demo.example',
          password: 'demo-password',
        })
      ).status,
    ).toBe(401);
    expect(await flexshift(['serve'], { ...old, PORT: '0' })).toMatchObject({
      ok: false,
      output: expect.stringContaining('Another flexshift process'),
    });

    expect(
      await flexshift(['create-coordinator', boss.email], {
        ...old,
        FLEXSHIFT_PASSWORD: boss.password,
      }),
    ).toMatchObject({ ok: true });
    const { accessToken } = (await server.send('POST', '/auth/login', '', boss)).body;
    expect((await flexshift(['reset-password', boss.email], old)).output).toContain(
      '/app/reset-password?token=',
    );
    const file = join(scratchFolder(), 'agency.backup');
    expect(await flexshift(['backup', file], old)).toMatchObject({ ok: true });
    expect((await flexshift(['backup', file], old)).output).toContain('already exists');
    expect(await server.stop()).toBe(0);
    expect(server.output()).not.toContain(boss.email);

    const home = await newHome();
    const cut = join(scratchFolder(), 'cut.backup');
    writeFileSync(cut, readFileSync(file).subarray(0, -40));
    expect(await flexshift(['restore', cut], home)).toMatchObject({
      ok: false,
      output: expect.stringMatching(/damaged|incomplete/),
    });
    expect(await flexshift(['restore', file], home)).toMatchObject({ ok: true });
    expect((await flexshift(['restore', file], home)).output).toContain('already in use');
    expect((await flexshift(['serve'], { ...home, PORT: '0' })).output).toContain(
      'encrypted with another key',
    );
    expect((await flexshift(['demo'], { ...home, PORT: '0' })).output).toContain(
      'holds a real agency',
    );

    copyFileSync(
      join(old.FLEXSHIFT_DATA, 'encryption.key'),
      join(home.FLEXSHIFT_DATA, 'encryption.key'),
    );
    const moved = await serve(['serve'], home);
    expect((await moved.send('GET', '/me', accessToken)).status).toBe(401);
    expect((await moved.send('POST', '/auth/login', '', boss)).status).toBe(200);
    expect((await flexshift(['check'], home)).output).toMatch(/All \d+ invariants hold/);
  },
);

test('bad settings are named before anything starts', async () => {
  const { ok, output } = await flexshift(['serve'], {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://secret@127.0.0.1',
    FLEXSHIFT_DATA: scratchFolder(),
  });
  expect(ok).toBe(false);
  expect(output.trim().split('\n').sort()).toEqual([
    'DATABASE_URL must be a URL that starts with postgres://',
    'PORT must be a whole number from 0 to 65535',
  ]);
});

test.runIf(onPostgres())(
  'processes on one PostgreSQL share sign-outs and the rate limit',
  async () => {
    const env = {
      ...(await newHome()),
      FLEXSHIFT_KEY: 'cd'.repeat(32),
      FLEXSHIFT_RATE_LIMIT: '60',
    };
    const [one, other] = await Promise.all([serve(['serve'], env), serve(['serve'], env)]);
    const signUp = async (email: string) =>
      (
        await one.send('POST', '/auth/register', '', {
          role: 'seeker',
          email,
          password: boss.password,
        })
      ).body;

    const leaving = await signUp('leaving@test.example');
    expect((await other.send('GET', '/me', leaving.accessToken)).status).toBe(200);
    await one.send('POST', '/auth/logout', '', leaving);
    await expect
      .poll(async () => (await other.send('GET', '/me', leaving.accessToken)).status, {
        timeout: 10_000,
      })
      .toBe(401);

    const busy = await signUp('busy@test.example');
    await expect
      .poll(
        async () => {
          for (let call = 0; call < 60; call++) await one.send('GET', '/me', busy.accessToken);
          return (await other.send('GET', '/me', busy.accessToken)).status;
        },
        { timeout: 30_000 },
      )
      .toBe(429);
  },
);
