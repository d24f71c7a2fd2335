import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { qualifications, requestKinds } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import {
  byId,
  commaList,
  date,
  done,
  flag,
  freeText,
  id,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  wholeNumber,
} from './core/fields';
import { route } from './core/route';
import { dates, hirers, schedule, weekdays } from './requests';

const seekers = ['seeker'] as const;
const lineId = oneOf(['A', 'B']).label('Rota line');
const placementState = oneOf(['applied', 'active', 'declined', 'ended']);
const standing = oneOf(['favourite', 'blocked']).nullable();
const leaveOut = dates.label('Dates to leave out').optional();

/** One shift as a seeker sees it, and why they cannot take it along with those before it. */
const workDate = object({
  shiftId: string,
  startsAt: string,
  endsAt: string,
  breakMinutes: number,
  payPence: number,
  problem: object({ code: oneOf(ineligibleCodes), message: string }).nullable(),
});
export type WorkDate = InferType<typeof workDate>;

/** What a seeker is told with any offer of work. */
const assignment = object({
  roleName: string,
  companyName: string,
  siteName: string,
  place: string,
  kit: string,
  safetyNotes: string,
});
export type Assignment = InferType<typeof assignment>;

const longTermRole = assignment.shape({
  id: string,
  schedule,
  weeklyMinutes: number,
  payPence: number,
  qualifications: list(oneOf(qualifications)),
  /** True while the provider would have to pick this seeker first. */
  needsApproval: flag,
  tooMuchForOne: flag,
  lines: list(object({ id: lineId, name: string, from: string })),
  /** The chosen days' shifts that the seeker does not have yet. */
  dates: list(workDate),
  booked: list(object({ id: string, startsAt: string, endsAt: string, mayLeaveFreely: flag })),
  placement: object({
    id: string,
    state: placementState,
    rollsOn: flag,
    lastDate: string.nullable(),
  }).nullable(),
});
export type LongTermRole = InferType<typeof longTermRole>;

const offer = assignment.shape({
  id: string,
  requestId: string,
  requestKind: oneOf(requestKinds),
  kind: oneOf(['invitation', 'waitlist']),
  needsApproval: flag,
  expiresAt: string,
  dates: list(workDate),
});
export type Offer = InferType<typeof offer>;

const taken = object({ state: oneOf(['applied', 'active']), shiftCount: number });
export type Taken = InferType<typeof taken>;

const takeRefusals = [...ineligibleCodes, 'dates_clash', 'no_dates'] as const;

export const placementRoutes = {
  role: route({
    method: 'GET',
    path: '/long-term/:id',
    summary: 'A long-term role, with the dates of all of it, of some weekdays or of a rota line',
    access: seekers,
    input: object({
      id,
      weekdays: commaList(wholeNumber(1, 7), 7).optional(),
      line: lineId.optional(),
    }),
    reply: longTermRole,
  }),
  commit: route({
    method: 'POST',
    path: '/long-term/:id/commit',
    summary: 'Book all of the chosen dates or none, or apply for them if the provider picks',
    access: seekers,
    input: object({ id, weekdays: weekdays.optional(), line: lineId.optional(), leaveOut }),
    reply: taken,
    refusals: takeRefusals,
  }),
  list: route({
    method: 'GET',
    path: '/placements',
    summary: "The seeker's long-term work and applications",
    access: seekers,
    reply: page(
      assignment.shape({
        id: string,
        requestId: string,
        state: placementState,
        schedule,
        shiftCount: number,
        nextAt: string.nullable(),
        lastDate: string.nullable(),
      }),
    ),
  }),
  giveNotice: route({
    method: 'POST',
    path: '/placements/:id/notice',
    summary: 'Release every shift after a date. With no date, leave now or withdraw an application',
    access: seekers,
    input: object({ id, lastDate: date.label('Last day').optional() }),
    reply: object({ releasedCount: number }),
    refusals: ['too_late_to_cancel'],
  }),
  applicants: route({
    method: 'GET',
    path: '/requests/:id/applicants',
    summary: 'Applications that are waiting for an answer, oldest first',
    access: hirers,
    input: byId,
    reply: page(
      object({
        id: string,
        name: string,
        shiftCount: number,
        firstAt: string,
        workedCount: number,
      }),
    ),
  }),
  decide: route({
    method: 'POST',
    path: '/placements/:id/decide',
    summary: 'Book an applicant on those of their dates that are still possible, or decline them',
    access: hirers,
    input: object({ id, accept: flag }),
    reply: object({ shiftCount: number }),
    refusals: [...takeRefusals, 'already_answered'],
  }),
  invite: route({
    method: 'POST',
    path: '/requests/:id/invitations',
    summary: "Invite somebody whom the provider knows to a request's open shifts",
    access: ['provider'],
    input: object({ id, workerId: id }),
    reply: done,
    refusals: ['no_dates'],
  }),
  people: route({
    method: 'GET',
    path: '/people',
    summary: 'Those who have booked or applied with this provider, by name',
    access: ['provider'],
    input: object({ q: freeText(100).optional(), standing: standing.optional(), ...paging }),
    reply: page(
      object({
        id: string,
        name: string,
        standing,
        workedCount: number,
        lastWorkedOn: string.nullable(),
      }),
    ),
  }),
  setStanding: route({
    method: 'PUT',
    path: '/people/:id',
    summary:
      'Make somebody a favourite, block them, or neither. A block ends their future bookings',
    access: ['provider'],
    input: object({ id, standing }),
    reply: done,
  }),
};

const waiting = object({ position: number.nullable() });

export const offerRoutes = {
  list: route({
    method: 'GET',
    path: '/offers',
    summary: 'Open invitations and waitlist offers, soonest to expire first',
    access: seekers,
    input: object(paging),
    reply: page(offer),
  }),
  accept: route({
    method: 'POST',
    path: '/offers/:id/accept',
    summary: "Book an offer's shifts, all or none",
    access: seekers,
    input: object({ id, leaveOut }),
    reply: taken,
    refusals: [...takeRefusals, 'offer_closed', 'whole_trip'],
  }),
  decline: route({
    method: 'POST',
    path: '/offers/:id/decline',
    summary: 'Turn an offer down',
    access: seekers,
    input: byId,
    reply: done,
  }),
  waitlists: route({
    method: 'GET',
    path: '/waitlists',
    summary: 'The full shifts that the seeker is waiting for',
    access: seekers,
    reply: page(
      assignment.shape({ shiftId: string, startsAt: string, endsAt: string, position: number }),
    ),
  }),
  setWaiting: route({
    method: 'PUT',
    path: '/shifts/:id/waitlist',
    summary: "Join or leave a full shift's waitlist",
    access: seekers,
    input: object({ id, waiting: flag }),
    reply: waiting,
    refusals: [...ineligibleCodes, 'whole_trip', 'application_needed', 'not_full', 'waitlist_full'],
  }),
};
