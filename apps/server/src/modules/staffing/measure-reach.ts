import type { ReplyOf } from '@flexshift/contract/core/route';
import type { RequestInput } from '@flexshift/contract/requests';
import { MAX_TRAVELLERS_COUNTED, type staffingRoutes } from '@flexshift/contract/staffing';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import {
  hardToStaffReason,
  REACH_MILES,
  seekersNeededFor,
  WIDER_MILES,
} from '@flexshift/rules/ladder';
import { sumOf } from '@flexshift/rules/money';
import { sql } from 'kysely';
import { planRequest } from '#modules/requests/plan-request';
import { termsFor } from '#modules/requests/terms';
import type { Context } from '#platform/context';
import { isAdult, matches, milesFrom, roughlyWithin, wouldCommute } from './matching';
import { loadWanted, type Vacancy } from './vacancy';

type Reach = ReplyOf<typeof staffingRoutes.reach>;
type Counts = Pick<Reach, 'within10' | 'within25' | 'within50' | 'wouldTravel'>;

export async function measureReach(ctx: Context, input: RequestInput): Promise<Reach> {
  const planned = planRequest(ctx.now, input);
  const { headcount, breakMinutes = 0 } = planned;
  const shifts = planned.shifts.map((shift) => ({ ...shift, breakMinutes }));
  const { chargePence } = await termsFor(ctx, planned);
  const wanted = await loadWanted(ctx, planned);
  const matching = matches(ctx, wanted, shifts, 'half');
  const { rows } = await sql<Counts>`
    select count(*) filter (where miles <= 10) as within10, count(*) filter (where miles <= ${REACH_MILES}) as within25,
      count(*) filter (where miles <= ${WIDER_MILES}) as within50,
      (select count(*) from (
        select from worker w where w.mode <> 'flex' and ${isAdult(input.start)} and ${matching} limit ${MAX_TRAVELLERS_COUNTED}
      ) travellers) as would_travel
    from (
      select ${milesFrom(wanted.site)} as miles from worker w
      where w.mode <> 'hub' and ${roughlyWithin(wanted.site, WIDER_MILES)} and ${matching} offset 0
    ) seekers`.execute(ctx.db);
  const counts = rows[0] as Counts;
  return {
    ...counts,
    hardReason: hardToStaffReason(counts.within25, headcount),
    minutes: sumOf(shifts, scheduledMinutes) * headcount,
    ratePence: chargePence,
  };
}

/** The same test as before posting, which stops counting once there are enough. */
export async function whyHardToStaff(ctx: Context, vacancy: Vacancy): Promise<string | null> {
  if (vacancy.gaps.length === 0) return null;
  const places = Math.max(...vacancy.gaps.map((gap) => gap.placesLeft));
  const { rows } = await sql`select from worker w
    where ${wouldCommute(vacancy.site, REACH_MILES)} and ${matches(ctx, vacancy, vacancy.gaps, 'half')}
    limit ${seekersNeededFor(places)}`.execute(ctx.db);
  return hardToStaffReason(rows.length, places);
}
