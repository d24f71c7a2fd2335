import type { WorkDetail } from '@flexshift/contract/search';
import { groupBy } from '@flexshift/rules/group';
import { holidayPayFor, sumOf } from '@flexshift/rules/money';
import { bookedPayFor, type BookedPay } from '@flexshift/rules/pay-rate';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import { qualificationNames } from '@flexshift/rules/vocabulary';
import { LIVE_STATES, SHIFT_FACTS } from '#modules/bookings/facts';
import type { SignedIn } from '#platform/context';
import { queryPrepared } from '#platform/database/prepared';
import { notFound } from '#platform/refusal';
import { loadSearcher } from './load-searcher';
import { grossOf, paidShiftsOf, WORK_COLUMNS, workOf, type WorkRow } from './work-row';

interface DetailRow extends WorkRow {
  notes: Pick<
    WorkDetail,
    'providerName' | 'address' | 'postcode' | 'contactName' | 'contactPhone' | 'kit' | 'safetyNotes'
  >;
  /** The seeker's own, in date order. */
  bookings: (BookedPay & { id: string })[];
  isInvited: boolean;
}

// A trip is described whole, whether it is asked for by its own id or by one of its days.
const READ_DETAIL = `
  select case q.kind when 'hub' then 'hub' else 'flex' end as kind, ${WORK_COLUMNS},
    json_build_object('providerName', p.company_name, 'address', t.address, 'postcode', t.postcode, 'contactName', p.contact_name,
      'contactPhone', p.contact_phone, 'kit', q.kit, 'safetyNotes', q.safety_notes) as notes,
    exists (select from offer where worker_id = $2 and request_id = q.id) as is_invited, work.*
  from request q join site t on t.id = q.site_id join provider p on p.id = q.provider_id
    join role ro on ro.tenant_id = q.tenant_id and ro.id = q.role_id,
    lateral (
      select json_agg(${SHIFT_FACTS} order by s.starts_at) as shifts, min(s.starts_at) as starts_at,
        coalesce(json_agg(json_build_object('id', own.id, 'roleId', s.role_id, 'claimedPayPence', own.claimed_pay_pence,
          'comparablePayPence', own.comparable_pay_pence, 'upliftPence', s.uplift_pence) order by s.starts_at)
          filter (where own.id is not null), '[]') as bookings
      from shift s left join booking own on own.shift_id = s.id and own.worker_id = $2 and own.state in ${LIVE_STATES}
      where s.request_id = q.id and (q.kind = 'hub' or s.id = $3)
    ) work
  where q.tenant_id = $1 and q.id = coalesce((select request_id from shift where id = $3), $3) and work.shifts is not null`;

export async function describeWork(ctx: SignedIn, { id }: { id: string }): Promise<WorkDetail> {
  const searcher = await loadSearcher(ctx, ctx.actor.id);
  const [row] = await queryPrepared<DetailRow>(ctx.db, READ_DETAIL, [
    ctx.tenantId,
    ctx.actor.id,
    id,
  ]);
  if (!row) throw notFound('work');
  const { worker, catalogue, origin } = searcher;
  const [first] = row.shifts;
  const standing = worker.standings[first.providerId];
  const isForFavourites =
    ctx.now < (first.favouritesUntil ?? '') && standing !== 'favourite' && !row.isInvited;
  if (row.bookings.length === 0 && (standing === 'blocked' || isForFavourites))
    throw notFound('work');

  const paid = paidShiftsOf(searcher, row).map((shift, day) => {
    const booked = row.bookings[day];
    const date = ukDateOf(shift.startsAt);
    return booked
      ? { ...shift, hourlyPence: bookedPayFor(catalogue.payTables, worker, booked, date) }
      : shift;
  });
  const byPayday = groupBy(paid, ({ startsAt }) => paydayOf(weekStartOf(ukDateOf(startsAt))));
  return {
    ...workOf(searcher, row, undefined, paid),
    ...row.notes,
    origin: origin.postcode,
    isApproximate: origin.isApproximate,
    breakMinutes: first.breakMinutes,
    qualifications: [...new Set(first.qualifications)].map((code) => qualificationNames[code]),
    byApplication: first.byApplication,
    bookingId: row.bookings[0]?.id ?? null,
    holidayPence: sumOf(paid, ({ minutes, hourlyPence }) => holidayPayFor(minutes, hourlyPence)),
    shifts: row.shifts.map(({ startsAt, endsAt }) => ({ startsAt, endsAt })),
    paydays: Array.from(byPayday, ([date, shifts]) => ({ date, grossPence: grossOf(shifts) })),
  };
}
