import type { Events } from './events';
import type { Db } from './schema';

/** Either engine, opened. */
export interface Database {
  db: Db;
  replica: Db | null;
  events: Events;
  isEmbedded: boolean;
  close(): Promise<void>;
}
