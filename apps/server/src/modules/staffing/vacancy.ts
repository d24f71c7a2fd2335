import type { Point } from '@flexshift/rules/distance';
import type { Gap, Ladder } from '@flexshift/rules/ladder';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Qualification } from '@flexshift/rules/vocabulary';
import { sql, type Selectable } from 'kysely';
import { findRequest, titleOf, type RequestRow } from '#modules/requests/own-request';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/schema';
import { conflict } from '#platform/refusal';
import type { TimelineKind } from './tables';

export interface OpenShift extends Gap {
  id: string;
  headcount: number;
  chargePence: number;
  upliftPence: number;
}

/** What matching needs to know about some work. */
export interface Wanted {
  providerId: string;
  roleId: string;
  site: Point;
  qualifications: Qualification[];
}

/** A request, as something to fill. */
export interface Vacancy extends Wanted {
  request: RequestRow;
  title: string;
  /** Shifts with a place left that have not started, in date order. */
  gaps: OpenShift[];
  /** The same, with those that are under way. */
  unfilled: OpenShift[];
}

export async function loadWanted(
  ctx: Context,
  work: { siteId: string; roleId: string; qualifications?: Qualification[] },
): Promise<Wanted> {
  const { providerId, lat, lng, qualifications } = await ctx.db
    .selectFrom('site')
    .innerJoin('role', 'role.tenantId', 'site.tenantId')
    .select(['providerId', 'lat', 'lng', 'role.qualifications'])
    .where('site.id', '=', work.siteId)
    .where('role.id', '=', work.roleId)
    .executeTakeFirstOrThrow();
  return {
    providerId,
    roleId: work.roleId,
    site: { lat, lng },
    qualifications: [...new Set([...qualifications, ...(work.qualifications ?? [])])],
  };
}

export async function loadVacancy(ctx: Context, id: string): Promise<Vacancy> {
  const request = await findRequest(ctx, id);
  const unfilled = await ctx.db
    .selectFrom('shift')
    .select(['id', 'startsAt', 'endsAt', 'breakMinutes', 'headcount', 'chargePence', 'upliftPence'])
    .select(sql<number>`headcount - filled`.as('placesLeft'))
    .where('requestId', '=', id)
    .where('isOpen', '=', true)
    .where('endsAt', '>', ctx.now)
    .orderBy('startsAt')
    .execute();
  const gaps = unfilled.filter((shift) => shift.startsAt > ctx.now);
  return { ...(await loadWanted(ctx, request)), request, title: titleOf(request), gaps, unfilled };
}

export function requireNotTrip({ request }: Vacancy): void {
  if (request.kind === 'hub')
    throw conflict('not_applicable', 'A Hub trip is already open to seekers across the UK');
}

export type StaffingRow = Selectable<Tables['staffing']>;

export function ladderOf({ request }: Vacancy, row?: StaffingRow): Ladder {
  const { step = null, stepAt = null, upliftCapPence = 0 } = row ?? {};
  return { step, stepAt, upliftCapPence, favouritesUntil: request.favouritesUntil };
}

/** An urgent shift stays so until it ends, since a coordinator can still place somebody. */
export function urgentGapsOf(
  { unfilled }: Vacancy,
  urgentUntil: Instant | null = null,
): OpenShift[] {
  return unfilled.filter((shift) => urgentUntil !== null && shift.startsAt < urgentUntil);
}

export async function recordEvent(
  ctx: Context,
  requestId: string,
  kind: TimelineKind,
  summary: string,
): Promise<void> {
  await ctx.db
    .insertInto('staffingEvent')
    .values({
      ...{ tenantId: ctx.tenantId, requestId, kind, summary, at: ctx.now },
      filledPlaces: sql`(select coalesce(sum(filled), 0) from shift where request_id = ${requestId})`,
    })
    .execute();
}
