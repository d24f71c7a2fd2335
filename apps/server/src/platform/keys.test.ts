import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '#test/command';
import { openTestDatabase } from '#test/databases';
import { loadSecrets } from './keys';
import { readSettings } from './settings';

async function beforeFirstStart() {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await db.deleteFrom('instance').where('name', '=', 'keyCheck').execute();
  const folder = scratchFolder();
  return {
    keyFile: join(folder, 'encryption.key'),
    start: () => loadSecrets(db, readSettings({}, folder), false),
  };
}

test('first starts that race agree on the key that is left in the file', async () => {
  const { start } = await beforeFirstStart();
  const racers = await Promise.all([start(), start(), start()]);
  const later = await start();
  for (const secrets of racers)
    expect(later.open(secrets.seal('089999', 'ada'), 'ada')).toBe('089999');
});

test('a key file that holds no key is refused, and can then be put right', async () => {
  const { keyFile, start } = await beforeFirstStart();
  writeFileSync(keyFile, 'three plain words');
  await expect(start()).rejects.toThrow('64 hexadecimal digits');
  writeFileSync(keyFile, `${'ab'.repeat(32)}\n`);
  const secrets = await start();
  expect(secrets.open(secrets.seal('089999', 'ada'), 'ada')).toBe('089999');
});
