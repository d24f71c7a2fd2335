import { searchRoutes } from '@flexshift/contract/search';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '#platform/database/postgres';
import { onPostgres } from './databases';
import { startPostgres } from './postgres';
import { testSettings } from './settings';
import { startWorld } from './world';

test.runIf(onPostgres())('search reads a streaming replica', async () => {
  const world = await startWorld();
  const primaryUrl = world.database.url!;
  const standby = await startPostgres(['max_connections=300'], primaryUrl);
  const settings = testSettings({
    DATABASE_URL: primaryUrl,
    DATABASE_REPLICA_URL: standby.urlOf(new URL(primaryUrl).pathname.slice(1)),
  });
  const { replica, close } = await openPostgres(primaryUrl, settings, world.services.log);
  onTestFinished(() => close().finally(standby.stop));
  world.services.replica = replica;
  const seeker = await world.seeker();
  const found = async () =>
    (await seeker.call(searchRoutes.search, {})).items.map((item) => item.id);

  const first = await world.shift('2027-01-12T09:00', '2027-01-12T17:00');
  await expect.poll(found, { timeout: 60_000 }).toEqual([first]);

  await sql`select pg_wal_replay_pause()`.execute(replica!);
  await world.shift('2027-01-14T09:00', '2027-01-14T17:00');
  expect(await found()).toEqual([first]);
});
