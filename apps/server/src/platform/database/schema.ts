import type { Generated, Kysely } from 'kysely';

/** Each module adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  instance: { name: string; value: string };
  firstReply: {
    accountId: string;
    key: string;
    request: string;
    reply: string | null;
    keptAt: Generated<string>;
  };
  throttle: { key: string; count: number; resetsAt: string };
}

export type Db = Kysely<Tables>;
