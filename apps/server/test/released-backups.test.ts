import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { payDetailRoutes } from '@flexshift/contract/pay-details';
import { payslipRoutes } from '@flexshift/contract/earnings';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrations } from '#migrations/index';
import { modules } from '#modules/index';
import { restoreBackup } from '#platform/backup/restore-backup';
import { brokenInvariants } from '#platform/invariants';
import { openJobs } from '#platform/jobs';
import { createLog } from '#platform/log';
import { clientFor } from './client';
import { openTestDatabase } from './databases';
import { openDemo } from './open-demo';
import { testSettings } from './settings';

// Each is `flexshift backup` of a release's made-up demo. Add one with every release, and never change one.
const folder = join(import.meta.dirname, 'released-backups');

function rowsIn(file: string, table: string) {
  const lines = gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return lines.filter((line) => line.table === table).flatMap((line) => JSON.parse(line.rows));
}

const keyOf = (row) => String(row.id ?? row.run_id + row.worker_id);
const sorted = (rows) => rows.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b)));

test.each(readdirSync(folder))('%s restores whole, and the product works on it', async (name) => {
  const file = join(folder, name);
  const database = await openTestDatabase({ blank: true });
  const jobs = await openJobs(database.db, createLog(testSettings()), false);
  await restoreBackup({ db: database.db, jobs }, migrations, file, () => {});
  await jobs.stop({ graceful: false });

  for (const table of [
    'worker',
    'booking',
    'timesheet',
    'work_entry',
    'pay_line',
    'invoice',
    'audit_entry',
  ]) {
    const { rows } =
      await sql`select to_jsonb(kept) as stored from ${sql.table(table)} kept`.execute(database.db);
    const original = rowsIn(file, table);
    expect(sorted(rows.map((row) => row.stored)), table).toMatchObject(sorted(original));
    expect(original.length).toBeGreaterThan(0);
  }

  const demo = await openDemo(database, testSettings(), '');
  onTestFinished(() => demo.close().then(database.close));
  const seeker = clientFor(demo.app, (await demo.signIn('seeker1')).accessToken);
  expect((await seeker.call(payslipRoutes.list)).items.length).toBeGreaterThan(2);
  expect(JSON.stringify(await seeker.call(payDetailRoutes.get))).toContain('Amira Demo');
  await seeker.call(payDetailRoutes.setBank, {
    holder: 'Amira Demo',
    sortCode: '089999',
    accountNumber: '66374958',
    password: 'demo-password',
  });
  expect(await brokenInvariants(database.db, modules)).toEqual([]);
});
