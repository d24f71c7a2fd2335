import type { InputOf } from '@flexshift/contract/core/route';
import type { absenceRoutes } from '@flexshift/contract/holiday-admin';
import { formatDate } from '@flexshift/rules/format';
import {
  absenceNames,
  takeBackAbsence,
  type Absence,
  type AccruedWeek,
} from '@flexshift/rules/holiday/absence';
import { LOOK_BACK_WEEKS } from '@flexshift/rules/holiday/average-pay';
import type { Books } from '@flexshift/rules/holiday/books';
import { addDays, daysBetween, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { Context, SignedIn } from '#platform/context';
import { inTransaction } from '#platform/database/transaction';
import { conflict, invalid, notFound } from '#platform/refusal';
import { changeBooks, lockBooks } from './books';
import { findHolder } from './holder';

interface Span {
  id?: string;
  workerId: string;
  startsOn: PlainDate;
  endsOn: PlainDate | null;
}

async function checkSpan(ctx: Context, { id, workerId, startsOn, endsOn }: Span): Promise<void> {
  if (endsOn && endsOn < startsOn)
    throw invalid('bad_dates', 'The last day cannot be before the first', 'endsOn');
  const clash = await ctx.db
    .selectFrom('absence')
    .select('startsOn')
    .where('workerId', '=', workerId)
    .where('id', 'is distinct from', id ?? null)
    .where(
      sql<boolean>`daterange(starts_on, ends_on, '[]') && daterange(${startsOn}, ${endsOn}, '[]')`,
    )
    .executeTakeFirst();
  if (clash)
    throw conflict(
      'absence_overlaps',
      `That overlaps the absence from ${formatDate(clash.startsOn)}`,
    );
}

export function recordAbsence(
  ctx: SignedIn,
  input: InputOf<typeof absenceRoutes.record>,
): Promise<{ id: string }> {
  const { workerId, kind, startsOn, endsOn = null } = input;
  return inTransaction(ctx, async (tx) => {
    const holder = await findHolder(tx, input);
    if (holder.status !== 'active')
      throw conflict('not_active', 'Absence can be recorded only for someone who is active');
    if (Math.abs(daysBetween(ukDateOf(tx.now), startsOn)) > 7 * LOOK_BACK_WEEKS) {
      throw invalid('bad_dates', 'The first day must be within two years of today', 'startsOn');
    }
    await lockBooks(tx, [workerId]);
    await checkSpan(tx, { workerId, startsOn, endsOn });
    const absence = await tx.db
      .insertInto('absence')
      .values({ tenantId: tx.tenantId, workerId, kind, startsOn, endsOn })
      .returning('id')
      .executeTakeFirstOrThrow();
    const span = `from ${formatDate(startsOn)}${endsOn ? ` to ${formatDate(endsOn)}` : ''}`;
    await recordAudit(tx, {
      subject: 'holiday',
      subjectId: workerId,
      summary: `Absence recorded ${span}`,
    });
    await notify(tx, [workerId], {
      kind: 'holiday',
      title: `${absenceNames[kind]} recorded`,
      body: `Your holiday keeps building up ${span}. It is added with each week's pay run.`,
      link: '/holiday',
    });
    return absence;
  });
}

/** Gives the absence as it stands once its worker's books are locked, since a run may be accruing it. */
function changeAbsence(
  ctx: Context,
  id: string,
  change: (tx: Context, books: Books, absence: Absence & Span) => Promise<string>,
): Promise<{ ok: true }> {
  return inTransaction(ctx, async (tx) => {
    const find = (): Promise<Absence & Span> =>
      tx.db
        .selectFrom('absence')
        .selectAll()
        .where('id', '=', id)
        .where('tenantId', '=', tx.tenantId)
        .executeTakeFirstOrThrow(() => notFound('absence'));
    const { workerId } = await find();
    const summary = await changeBooks(tx, workerId, async (books) =>
      change(tx, books, await find()),
    );
    await recordAudit(tx, { subject: 'holiday', subjectId: workerId, summary });
    return { ok: true };
  });
}

async function accruedWeeksOf(
  ctx: Context,
  { id, workerId }: Absence & Span,
): Promise<AccruedWeek[]> {
  const { rows } = await sql<AccruedWeek>`
    select week_start, sum(pence) as pence, sum(minutes) as minutes, sum(prepaid_minutes) as prepaid_minutes
    from holiday_entry where worker_id = ${workerId} and source_id = ${id} and kind <> 'writeOff'
    group by week_start order by week_start`.execute(ctx.db);
  return rows;
}

export function endAbsence(
  ctx: Context,
  { id, endsOn }: { id: string; endsOn: PlainDate },
): Promise<{ ok: true }> {
  return changeAbsence(ctx, id, async (tx, books, absence) => {
    await checkSpan(tx, { ...absence, endsOn });
    takeBackAbsence(books, absence, endsOn, await accruedWeeksOf(tx, absence));
    const accruedThrough =
      absence.accruedThrough && absence.accruedThrough > endsOn ? endsOn : absence.accruedThrough;
    await tx.db
      .updateTable('absence')
      .set({ endsOn, accruedThrough })
      .where('id', '=', id)
      .execute();
    return `The absence from ${formatDate(absence.startsOn)} now ends on ${formatDate(endsOn)}`;
  });
}

export function removeAbsence(ctx: Context, { id }: { id: string }): Promise<{ ok: true }> {
  return changeAbsence(ctx, id, async (tx, books, absence) => {
    takeBackAbsence(
      books,
      absence,
      addDays(absence.startsOn, -1),
      await accruedWeeksOf(tx, absence),
    );
    await tx.db.deleteFrom('absence').where('id', '=', id).execute();
    return `The absence from ${formatDate(absence.startsOn)} was removed`;
  });
}
