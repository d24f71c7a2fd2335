import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sql } from 'kysely';
import { testSettings } from '#test/settings';
import { createLog } from '../log';
import { openEmbedded } from './embedded';

test('the embedded database syncs each commit to disk', async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'flexshift-embedded-'));
  const open = () => openEmbedded(folder, createLog(testSettings()));
  const { db, close } = await open();
  await sql`create table kept (value integer)`.execute(db);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => {
    fsync.mockRestore();
    fs.rmSync(folder, { recursive: true });
  });
  await sql`insert into kept values (1)`.execute(db);
  expect(fsync).toHaveBeenCalled();
  await close();

  const again = await open();
  expect((await sql`select value from kept`.execute(again.db)).rows).toEqual([{ value: 1 }]);
  await again.close();
});
