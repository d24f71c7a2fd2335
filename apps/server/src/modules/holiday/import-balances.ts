import type { ImportReply, ImportRow } from '@flexshift/contract/core/import';
import type { InputOf } from '@flexshift/contract/core/route';
import { MAX_ENTRY, type holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { countOf, formatDuration, formatHours, formatPence } from '@flexshift/rules/format';
import { post } from '@flexshift/rules/holiday/books';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import type { Context } from '#platform/context';
import { inTransaction, lockNamed } from '#platform/database/transaction';
import { cells } from '#platform/files/cells';
import { importReplyOf, readCsv, type ValuesOf } from '#platform/files/read-csv';
import { invalid } from '#platform/refusal';
import { booksOf, lockBooks, saveBooks } from './books';
import { LEAVER_STATUSES } from './holder';

const MAX_ROWS = 50_000;

// Payroll numbers are not matched: the old system's would point at other people here.
const columns = {
  email: { names: ['Email', 'Email address'], read: cells.text, optional: true },
  name: {
    names: ['Name', 'Full name', 'Worker', 'Worker name', 'Seeker', 'Employee', 'Employee name'],
    read: cells.text,
    optional: true,
  },
  minutes: {
    names: [
      'Hours',
      'Leave hours',
      'Holiday hours',
      'Balance hours',
      'Hours balance',
      'Hours remaining',
      'Remaining hours',
      'Hours left',
    ],
    read: cells.minutes,
  },
  pence: {
    names: [
      'Pounds',
      'Money',
      'Holiday pay',
      'Amount',
      'Value',
      'Balance £',
      'Balance pounds',
      'Balance GBP',
      '£',
    ],
    read: cells.pence,
  },
} satisfies Parameters<typeof readCsv>[1]['columns'];

type Values = ValuesOf<typeof columns>;

interface Person {
  id: string;
  name: string;
  isLeaver: boolean;
  opening: { pence: number; minutes: number } | null;
}

type Outcome = Pick<ImportRow, 'state' | 'summary'>;

function keyOf({ email, name }: Values): string {
  return (email ?? name ?? '').toLowerCase();
}

/** Those with each email or name, by its lower-case text. */
async function findPeople(ctx: Context, rows: Values[]): Promise<Map<string, Person[]>> {
  const keys = (byEmail: boolean): string[] => [
    ...new Set(rows.filter((row) => !!row.email === byEmail).map(keyOf)),
  ];
  const found = await sql<{ key: string; people: Person[] }>`
    select wanted.key, json_agg(json_build_object('id', w.id, 'name', w.name, 'isLeaver', w.status = any(${LEAVER_STATUSES}),
      'opening', case when e.id is not null then json_build_object('pence', e.pence, 'minutes', e.minutes) end)) as people
    from (
      select email as key, id from account where email = any(${keys(true)})
      union all
      select key, id from unnest(${keys(false)}::text[]) key join worker on lower(name) = lower(key) and tenant_id = ${ctx.tenantId}
    ) wanted
    join worker w on w.id = wanted.id and w.tenant_id = ${ctx.tenantId} and w.deleted_at is null
    left join holiday_entry e on e.worker_id = w.id and e.kind = 'opening'
    group by wanted.key`.execute(ctx.db);
  return new Map(found.rows.map(({ key, people }) => [key, people]));
}

function amountsOf({ pence, minutes }: { pence: number; minutes: number }): string {
  return `${formatPence(pence)} and ${formatDuration(minutes)}`;
}

function outcomeOf(values: Values, people: Person[], earlierRow: number | undefined): Outcome {
  const error = (summary: string): Outcome => ({ state: 'error', summary });
  const { email, name, pence, minutes } = values;
  const [person] = people;
  if (!email && !name) return error('It has neither an email nor a name');
  if (!person) return error(`Nobody here has the ${email ? 'email' : 'name'} "${email ?? name}"`);
  if (people.length > 1)
    return error(`${people.length} people are called ${person.name}. Give the email`);
  if (pence < 0 || minutes < 0) return error('A balance cannot be below zero');
  if (pence > MAX_ENTRY.pence || minutes > MAX_ENTRY.minutes) {
    return error(
      `A balance can be up to ${formatPence(MAX_ENTRY.pence)} and ${formatHours(MAX_ENTRY.minutes)}`,
    );
  }
  if (earlierRow) return error(`${person.name} is also in row ${earlierRow}`);
  const { opening } = person;
  if (opening && (opening.pence !== pence || opening.minutes !== minutes)) {
    return error(
      `${person.name} already has an opening balance of ${amountsOf(opening)}. Change it with a correction`,
    );
  }
  const summary = `${person.name}: ${amountsOf(values)}`;
  if (opening || pence + minutes === 0) return { state: 'skipped', summary };
  const isPaidNext = person.isLeaver || minutes === 0;
  return {
    state: 'ready',
    summary: isPaidNext ? `${summary}, which the next run pays out` : summary,
  };
}

export function importBalances(
  ctx: Context,
  { file, commit }: InputOf<typeof holidayAdminRoutes.importBalances>,
): Promise<ImportReply> {
  const { rows, errors } = readCsv(file, { columns, maxRows: MAX_ROWS });
  if (errors.length === 0 && !rows.some((row) => keyOf(row.values))) {
    throw invalid(
      'unreadable_file',
      'The file needs a column headed "Email" or "Name", to say whose balance each row is.',
    );
  }
  return inTransaction(ctx, async (tx) => {
    if (commit) await lockNamed(tx, `holiday import ${tx.tenantId}`);
    const found = await findPeople(
      tx,
      rows.map((row) => row.values),
    );
    const firstRows = new Map<string, number>();
    const ready = new Map<string, Values>();
    const outcomes = rows.map(({ row, line, values }): ImportRow => {
      const people = found.get(keyOf(values)) ?? [];
      const id = people[0]?.id ?? '';
      const outcome = outcomeOf(values, people, firstRows.get(id));
      if (outcome.state !== 'error') firstRows.set(id, row);
      if (outcome.state === 'ready') ready.set(id, values);
      return { row, line, ...outcome };
    });

    if (commit && ready.size > 0) {
      const all = await lockBooks(tx, [...ready.keys()]);
      for (const [id, { pence, minutes }] of ready) {
        post(booksOf(all, id), {
          kind: 'opening',
          pence,
          minutes,
          working: 'Brought over from earlier records',
        });
      }
      await saveBooks(tx, all);
      const summary = `Imported ${countOf(ready.size, 'opening holiday balance')}`;
      await recordAudit(tx, { subject: 'holiday', subjectId: tx.tenantId, summary });
    }
    return importReplyOf(outcomes, errors, commit);
  });
}
