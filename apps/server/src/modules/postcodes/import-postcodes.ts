import { countOf } from '@flexshift/rules/format';
import { sql } from 'kysely';
import type { Context } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { SetupError } from '#platform/refusal';
import { readPostcodeFile, type ExactPostcode } from './read-postcode-file';

const ROWS_PER_STATEMENT = 20_000;
const ROWS_PER_REPORT = 100_000;

async function store({ db }: Context, rows: ExactPostcode[]): Promise<void> {
  await sql`
    insert into postcode select distinct on (postcode) * from json_populate_recordset(null::postcode, ${JSON.stringify(rows)})
    on conflict (postcode) do update set lat = excluded.lat, lng = excluded.lng, nation = excluded.nation
    where postcode.* <> excluded.*`.execute(db);
}

async function moveToExactPoints({ db }: Context, table: 'site' | 'worker'): Promise<number> {
  const { numAffectedRows } = await sql`
    update ${sql.table(table)} t set lat = p.lat, lng = p.lng, nation = p.nation from postcode p
    where p.postcode = t.postcode and (t.lat, t.lng, t.nation) is distinct from (p.lat, p.lng, p.nation)`.execute(
    db,
  );
  return Number(numAffectedRows);
}

/** Adds a file's postcodes, all or none, and moves every site and worker to its exact point. */
export function importPostcodes(
  ctx: Context,
  file: string,
  progress: (line: string) => void,
): Promise<string> {
  return inTransaction(ctx, async (tx) => {
    await lockNamed(tx, 'import-postcodes');
    let [placed, leftOut] = [0, 0];
    const batch: ExactPostcode[] = [];
    for await (const row of readPostcodeFile(file)) {
      if (!row) {
        leftOut++;
        continue;
      }
      if (batch.push(row) === ROWS_PER_STATEMENT) await store(tx, batch.splice(0));
      if (++placed % ROWS_PER_REPORT === 0) progress(`Read ${countOf(placed, 'postcode')}`);
    }
    if (placed === 0) throw new SetupError('The file has no UK postcodes with coordinates');
    await store(tx, batch);
    await sql`analyze postcode`.execute(tx.db);

    const workers = await moveToExactPoints(tx, 'worker');
    const sites = await moveToExactPoints(tx, 'site');
    return (
      `Imported ${countOf(placed, 'postcode')}, and left out ${countOf(leftOut, 'row')} with no place in the UK. ` +
      `Moved ${countOf(sites, 'site')} and ${countOf(workers, 'worker')} to exact points.`
    );
  });
}
