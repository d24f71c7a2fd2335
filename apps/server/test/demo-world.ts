import { onTestFinished } from 'vitest';
import { keep } from '#platform/database/instance';
import { openTestDatabase } from './databases';
import { openDemo } from './open-demo';
import { testSettings } from './settings';
import { at } from './world';

/** The whole demo in this process: every kind of record, made by the real operations. It ends with the test. */
export async function startDemoWorld(firstDay = '2027-01-13T10:00') {
  const database = await openTestDatabase();
  await keep(database.db, 'mode', 'demo');
  const demo = await openDemo(database, testSettings(), at(firstDay));
  onTestFinished(() => demo.close().then(database.close));
  return demo;
}
