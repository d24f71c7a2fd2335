import { randomUUID } from 'node:crypto';
import { personalWeekOf } from '@flexshift/rules/eligibility/one-person';
import type { Pattern } from '@flexshift/rules/pattern';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { DAY, minutesBetween, ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import type { Qualification, RequestKind } from '@flexshift/rules/vocabulary';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';
import { inTransaction } from '#platform/database/transaction';
import { checkTimes } from './check-times';
import { insertShifts } from './insert-shifts';
import { loadTerms } from './terms';

export interface ShiftTimes {
  startsAt: Instant;
  endsAt: Instant;
  blocksUntil?: Instant;
}

export interface NewRequest {
  siteId: string;
  roleId: string;
  kind: RequestKind;
  headcount: number;
  /** In date order. */
  shifts: ShiftTimes[];
  breakMinutes?: number;
  urgent?: boolean;
  kit?: string;
  safetyNotes?: string;
  qualifications?: Qualification[];
  byApplication?: boolean;
  favouritesUntil?: Instant;
  pattern?: Pattern;
  laidTo?: PlainDate;
  uploadKey?: string;
}

export interface CreatedRequest {
  id: string;
  shifts: { id: string }[];
}

/** A start under 24 hours away is urgent whatever was asked for. */
export function isUrgent(now: Instant, { urgent, shifts }: NewRequest): boolean {
  return urgent === true || shifts.some((shift) => minutesBetween(now, shift.startsAt) < DAY);
}

/** Every kind of dated work is made here: one-off, long-term, Hub and rota. */
export async function createRequests(
  ctx: Context,
  requests: NewRequest[],
): Promise<CreatedRequest[]> {
  const termsOf = await loadTerms(ctx, requests);
  const made = requests.map((wanted) => {
    const { kind, breakMinutes = 0, pattern } = wanted;
    const { providerId, chargePence, compensatoryRest } = termsOf(wanted);
    const requestId = randomUUID();
    const shifts = wanted.shifts.map(({ startsAt, endsAt, blocksUntil }) => ({
      id: randomUUID(),
      requestId,
      startsAt,
      endsAt,
      blocksUntil,
      breakMinutes,
      chargePence,
    }));
    for (const shift of shifts) checkTimes(ctx.now, shift);
    const request = {
      id: requestId,
      tenantId: ctx.tenantId,
      providerId,
      siteId: wanted.siteId,
      roleId: wanted.roleId,
      kind,
      headcount: wanted.headcount,
      urgent: isUrgent(ctx.now, wanted),
      kit: wanted.kit,
      safetyNotes: wanted.safetyNotes,
      qualifications: wanted.qualifications,
      byApplication: wanted.byApplication,
      favouritesUntil: wanted.favouritesUntil,
      tripDays: kind === 'hub' ? shifts.length : undefined,
      pattern: pattern && JSON.stringify(pattern),
      weeklyMinutes: pattern && personalWeekOf(pattern, compensatoryRest),
      gapsCheckedOn: pattern && ukDateOf(ctx.now),
      laidTo: wanted.laidTo,
      uploadKey: wanted.uploadKey,
      endsAt: shifts.at(-1)?.endsAt ?? ctx.now,
      createdBy: ctx.actor?.id,
      createdAt: ctx.now,
    };
    return { request, shifts };
  });

  await inTransaction(ctx, async (tx) => {
    await insertMany(
      tx.db,
      'request',
      made.map(({ request }) => request),
    );
    await insertShifts(
      tx,
      made.flatMap(({ shifts }) => shifts),
    );
  });
  return made.map(({ request, shifts }) => ({
    id: request.id,
    shifts: shifts.map(({ id }) => ({ id })),
  }));
}

export async function createRequest(ctx: Context, request: NewRequest): Promise<CreatedRequest> {
  return (await createRequests(ctx, [request]))[0] as CreatedRequest;
}
