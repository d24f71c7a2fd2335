import { scheduledMinutes } from '@flexshift/rules/attendance';
import { countOf, formatPence } from '@flexshift/rules/format';
import { upliftFor, type Ladder } from '@flexshift/rules/ladder';
import { sumOf } from '@flexshift/rules/money';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { chargeForPayRise, upliftCost } from '@flexshift/rules/uplift';
import { sql } from 'kysely';
import { recordAudit } from '#modules/audit/record-audit';
import { notify } from '#modules/notices/notify';
import type { Context } from '#platform/context';
import { describeGaps, onceADay, seekerLink } from './announce';
import { tellSeekers } from './tell-seekers';
import { recordEvent, type OpenShift, type Vacancy } from './vacancy';

/** Gives those that still had a gap once locked. An uplift never falls. */
async function upliftShifts(tx: Context, shifts: OpenShift[], pence: number): Promise<OpenShift[]> {
  const rises = shifts.map(({ id, upliftPence }) => ({
    id,
    was: upliftPence,
    cost: chargeForPayRise(pence) - chargeForPayRise(upliftPence),
  }));
  const { rows } = await sql<{ id: string }>`
    with locked as (
      select s.id, rise.cost from shift s
      join json_to_recordset(${JSON.stringify(rises)}) rise (id uuid, was integer, cost integer) on rise.id = s.id
      where s.is_open and s.uplift_pence = rise.was order by s.id for no key update of s
    )
    update shift s set uplift_pence = ${pence}, charge_pence = charge_pence + locked.cost
    from locked where s.id = locked.id returning s.id`.execute(tx.db);
  return shifts.filter((shift) => rows.some(({ id }) => id === shift.id));
}

/** Gives the ladder's uplift to each gap that has come close enough to earn it. */
export async function raisePay(tx: Context, vacancy: Vacancy, ladder: Ladder): Promise<void> {
  const due = vacancy.gaps.filter(
    (gap) => upliftFor(ladder, gap.startsAt, tx.now) > gap.upliftPence,
  );
  if (!due[0]) return;
  const pence = upliftFor(ladder, due[0].startsAt, tx.now);
  const raised = await upliftShifts(tx, due, pence);
  if (raised.length === 0) return;

  const { id } = vacancy.request;
  const extra = `${formatPence(pence)} an hour extra`;
  const booked = await tx.db
    .selectFrom('booking')
    .select('workerId')
    .where(
      'shiftId',
      'in',
      raised.map((shift) => shift.id),
    )
    .where('state', 'in', ['booked', 'checkedIn'])
    .execute();
  await notify(
    tx,
    booked.map(({ workerId }) => workerId),
    {
      kind: 'pay',
      title: `Your pay has gone up: ${vacancy.title}`,
      body: `Shifts that are short of staff now pay ${extra}, and that includes you.`,
      link: '/schedule',
    },
  );
  await tellSeekers(tx, vacancy, raised, 'circle', {
    kind: 'shift',
    title: `${extra}: ${vacancy.title}`,
    body: `${describeGaps(raised)}.`,
    link: seekerLink(vacancy, raised),
    onceKey: `uplift ${vacancy.request.siteId} ${vacancy.roleId} ${pence} ${weekStartOf(ukDateOf(tx.now))}`,
  });

  const cost = sumOf(raised, (shift) => {
    const minutes = scheduledMinutes(shift) * shift.headcount;
    return upliftCost(minutes, pence) - upliftCost(minutes, shift.upliftPence);
  });
  const summary = `${extra} on ${countOf(raised.length, 'shift')}, which adds up to ${formatPence(cost)} before VAT`;
  await recordEvent(tx, id, 'uplift', summary);
  await recordAudit(tx, { subject: 'request', subjectId: id, summary });
  await notify(
    tx,
    { providerId: vacancy.providerId },
    {
      kind: 'shift',
      title: `Pay raised: ${vacancy.title}`,
      body: `${summary}. This is within the cap that you agreed.`,
      link: `/requests/${id}`,
      ...onceADay(tx, vacancy, `raised ${pence}`),
    },
  );
}
