import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '#test/databases';
import { connectionFor } from './jobs';

test("a fault in the queue's own transaction leaves its connection fit for requests", async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await expect(connectionFor(db).executeSql('begin; select 1 / 0; commit', [])).rejects.toThrow(
    'division by zero',
  );
  expect((await sql`select 1 as one`.execute(db)).rows).toEqual([{ one: 1 }]);
});
