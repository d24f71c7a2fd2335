import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { keepOnce, readKept } from './database/instance';
import type { Db } from './database/schema';
import { inTransaction, lockNamed } from './database/transaction';
import { SetupError } from './refusal';
import { createSecrets, signatureOf, type Secrets } from './secrets';
import { KEY_PATTERN, type Settings } from './settings';

function newKey(): string {
  return randomBytes(32).toString('hex');
}

function readKey(file: string): string {
  const key = readFileSync(file, 'utf8').trim();
  if (!KEY_PATTERN.test(key)) throw new SetupError(`${file} must hold 64 hexadecimal digits`);
  return key;
}

/** The agency's key stays out of the database, so that a copy of the data alone reveals no bank details. */
async function agencyKey(db: Db, settings: Settings): Promise<string> {
  // Otherwise one first start could overwrite the key that another has begun to use.
  await lockNamed({ db }, 'key');
  const file = join(settings.FLEXSHIFT_DATA, 'encryption.key');
  if (!settings.FLEXSHIFT_KEY && !existsSync(file) && !(await readKept(db, 'keyCheck'))) {
    mkdirSync(settings.FLEXSHIFT_DATA, { recursive: true, mode: 0o700 });
    writeFileSync(file, newKey(), { mode: 0o600, flush: true });
  }
  const key = settings.FLEXSHIFT_KEY ?? (existsSync(file) ? readKey(file) : '');
  const check = signatureOf(Buffer.from(key, 'hex'), 'key check');
  if ((await keepOnce(db, 'keyCheck', check)) !== check) {
    throw new SetupError(
      `This database was encrypted with another key. Set FLEXSHIFT_KEY to it, or copy its encryption.key file to ${file}`,
    );
  }
  return key;
}

export async function loadSecrets(db: Db, settings: Settings, isDemo: boolean): Promise<Secrets> {
  const signingKey = await keepOnce(db, 'signingKey', newKey());
  const encryptionKey = isDemo
    ? await keepOnce(db, 'demoKey', newKey())
    : await inTransaction({ db }, (tx) => agencyKey(tx.db, settings));
  return createSecrets(Buffer.from(signingKey, 'hex'), Buffer.from(encryptionKey, 'hex'));
}
