import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { migrations } from '#migrations/index';
import { appliedMigrations, migrate } from '#platform/database/migrate';
import { openDatabase } from '#platform/database/open';
import { lockFolder } from '#platform/database/folder-lock';
import type { Db } from '#platform/database/schema';
import { inTransaction } from '#platform/database/transaction';
import { openJobs } from '#platform/jobs';
import { createLog } from '#platform/log';
import { flexshift, scratchFolder, serve } from '#test/command';
import { onPostgres, openTestDatabase } from '#test/databases';
import { freePort } from '#test/postgres';
import { testSettings } from '#test/settings';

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

test("backing up an earlier release's database leaves it as that release can open it", async () => {
  const home = await newHome();
  const settings = testSettings(home);
  const log = createLog(settings);
  async function opened<Result>(work: (db: Db) => Promise<Result>) {
    const { db, close } = await openDatabase(settings, log);
    return work(db).finally(close);
  }
  const earlier = Object.fromEntries(Object.entries(migrations).slice(0, -1));
  await opened(async (db) => {
    await (await openJobs(db, log, false)).stop({ graceful: false });
    await inTransaction({ db }, (tx) => migrate(tx, earlier));
  });

  const file = join(scratchFolder(), 'agency.backup');
  expect(await flexshift(['backup', file], home)).toMatchObject({ ok: true });
  expect(await opened(appliedMigrations)).toEqual(Object.keys(earlier));
});

test('a command sent to the wrong place finds no agency, and makes none', async () => {
  const home = await newHome();
  const file = join(scratchFolder(), 'agency.backup');
  for (const command of [['sign-out', boss.email], ['backup', file], ['check']])
    expect(await flexshift(command, home)).toMatchObject({
      ok: false,
      output: expect.stringContaining('There is no flexshift data'),
    });
});

test('a command says to wait while a killed server is starting again', async () => {
  const FLEXSHIFT_DATA = scratchFolder();
  const leftBehind = { port: await freePort(), secret: 'old' };
  writeFileSync(join(FLEXSHIFT_DATA, 'control.json'), JSON.stringify(leftBehind));
  onTestFinished(await lockFolder(FLEXSHIFT_DATA));
  expect(
    (await flexshift(['create-coordinator', boss.email], { FLEXSHIFT_DATA })).output,
  ).toContain('Try again shortly');
});

test.runIf(onPostgres())('a replica that is out of reach is named at the start', async () => {
  const DATABASE_REPLICA_URL = `postgres://127.0.0.1:${await freePort()}/flexshift`;
  await expect(serve(['serve'], { ...(await newHome()), DATABASE_REPLICA_URL })).rejects.toThrow(
    'Could not connect to DATABASE_REPLICA_URL',
  );
});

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
