import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openPostgres } from './postgres';

export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL, settings, log);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.FLEXSHIFT_DATA, log);
}
