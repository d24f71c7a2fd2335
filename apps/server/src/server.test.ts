import { expect, onTestFinished, test } from 'vitest';
import { realClock } from '#platform/clock';
import { createLog } from '#platform/log';
import { onPostgres, openTestDatabase } from '#test/databases';
import { testSettings } from '#test/settings';
import { openServices } from './server';

test.runIf(onPostgres())(
  'processes that start together on an empty database all start',
  { repeats: 4 },
  async () => {
    const database = await openTestDatabase({ blank: true });
    onTestFinished(database.close);
    const settings = testSettings();
    const options = {
      database,
      settings,
      log: createLog(settings),
      clock: realClock,
      isDemo: false,
    };
    const starts = await Promise.allSettled(
      [true, false, true, false].map((working) => openServices({ ...options, working })),
    );
    for (const start of starts) if (start.status === 'fulfilled') await start.value.jobs.stop();
    expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
  },
);
