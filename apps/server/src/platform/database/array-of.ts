import { sql, type RawBuilder } from 'kysely';

/**
 * An array as one parameter, written far faster than the driver would. SQL reads JSON's quoting,
 * apart from that of control characters, so this is not for text that people type.
 */
export function arrayOf(
  type: 'int' | 'uuid' | 'date' | 'boolean' | 'text',
  values: readonly (string | number | boolean | null)[],
): RawBuilder<unknown> {
  return sql`${`{${JSON.stringify(values).slice(1, -1)}}`}::${sql.raw(type)}[]`;
}
