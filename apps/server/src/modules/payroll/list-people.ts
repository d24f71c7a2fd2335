import { freeText, id } from '@flexshift/contract/core/fields';
import type { InputOf, ReplyOf } from '@flexshift/contract/core/route';
import type { payrollRoutes as routes } from '@flexshift/contract/payroll';
import { concernBits, unpackConcerns } from '@flexshift/rules/payroll/concerns';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '#platform/context';
import { containing } from '#platform/database/containing';
import { fetchSize, pageOf, readCursor, wholeList, type PageRequest } from '#platform/paging';
import { findRun } from './runs';

/** Without case or accents, which a bank's reports drop. Most names have none, and skip the work. */
function plain(text: RawBuilder<unknown>): RawBuilder<string> {
  const bare = sql`regexp_replace(normalize(translate(${text}, 'ŁłØøĐđı’', 'LlOoDdi'''), nfd), '[\\u0300-\\u036f]', '', 'g')`;
  return sql`case when octet_length(${text}) = length(${text}) then lower(${text} collate "C") else lower(${bare}) end`;
}

/** Each word of a name, in any order, or a payroll number as the HMRC file gives it. */
function matching(q: string): RawBuilder<unknown>[] {
  const [, payrollNumber] = /^(\d{1,9})(?:R\d+)?$/i.exec(q.trim()) ?? [];
  if (payrollNumber) return [sql`worker.payroll_number = ${Number(payrollNumber)}`];
  const patterns = q.match(/[^\s,]+/g)?.map((word) => plain(sql`${containing(word)}::text`));
  return patterns ? [sql`${plain(sql`worker.name`)} like all (array[${sql.join(patterns)}])`] : [];
}

function namesFrom(
  ctx: Context,
  input: PageRequest & { q?: string | undefined },
): RawBuilder<boolean> {
  const after = readCursor(input, [freeText(500), id]);
  return sql`${sql.join(
    [
      sql`worker.tenant_id = ${ctx.tenantId}`,
      ...matching(input.q ?? ''),
      ...(after ? [sql`(worker.name, worker.id) > (${after[0]}, ${after[1]})`] : []),
    ],
    sql` and `,
  )}`;
}

export async function listLines(
  ctx: Context,
  input: InputOf<typeof routes.lines>,
): Promise<ReplyOf<typeof routes.lines>> {
  const run = await findRun(ctx, input.id);
  if (run.state === 'drafting') return wholeList([]);
  let query = ctx.db
    .selectFrom('payLine')
    .innerJoin('worker', 'worker.id', 'payLine.workerId')
    .select(['workerId', 'name as workerName', 'paidMinutes', 'grossPence', 'netPence', 'concerns'])
    .select(['payrollNumber', 'holidayAccruedPence', 'holidayPaidPence'])
    .where('runId', '=', run.id)
    .where(namesFrom(ctx, input));
  if (input.concern)
    query = query.where(sql<boolean>`concerns & ${concernBits[input.concern]} > 0`);
  const lines = await query.orderBy('name').orderBy('worker.id').limit(fetchSize(input)).execute();
  return pageOf(
    lines.map((line) => ({ ...line, concerns: unpackConcerns(line.concerns) })),
    input,
    (line) => [line.workerName, line.workerId],
  );
}

export async function listPeople(
  ctx: Context,
  input: InputOf<typeof routes.people>,
): Promise<ReplyOf<typeof routes.people>> {
  const people = await ctx.db
    .selectFrom('worker')
    .leftJoin('payDetail', 'payDetail.workerId', 'worker.id')
    .select(['id', 'name', 'payrollNumber', sql<boolean>`sealed_bank is not null`.as('hasBank')])
    .where('status', 'in', ['trained', 'active', 'suspended', 'left'])
    .where('deletedAt', 'is', null)
    .where(namesFrom(ctx, input))
    .orderBy('name')
    .orderBy('id')
    .limit(fetchSize(input))
    .execute();
  return pageOf(people, input, (person) => [person.name, person.id]);
}
