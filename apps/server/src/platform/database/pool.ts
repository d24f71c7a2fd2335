import { CamelCasePlugin, Kysely, PostgresDialect, type KyselyPlugin } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './prepared';
import type { Db } from './schema';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const [TEXT_ARRAY, DATE_ARRAY] = [1009, 1182];

// Dates stay text, because pg would move one by a day in summer; instants become ISO text.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());

export const POOL_DEFAULTS: pg.PoolConfig = { types, Client: PreparingClient };

// V8 comes to allocate pg's row arrays among long-lived objects, where a finished one would keep
// its rows alive until a full collection.
const emptyDriversArray: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: result.rows.splice(0) }),
};

export function createDb(pool: pg.Pool): Db {
  // A connection that drops while checked out fails its query; unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [emptyDriversArray, new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
