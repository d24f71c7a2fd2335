import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { ladderSteps, riskLevels, WIDER_MILES } from '@flexshift/rules/ladder';
import type { InferType } from 'yup';
import { booking } from './bookings';
import {
  byId,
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
import { hirers, newRequest } from './requests';
import { staffingTerms } from './staffing-terms';

export const MAX_TRAVELLERS_COUNTED = 1000;
export const MAX_PLANNED_SHIFTS = 120;
export const MAX_PLANNED_SEEKERS = 300;

const reach = object({
  within10: number,
  within25: number,
  within50: number,
  /** Anywhere in the UK, up to `MAX_TRAVELLERS_COUNTED`. */
  wouldTravel: number,
  hardReason: string.nullable(),
  /** Over every place, for pricing an uplift. */
  minutes: number,
  ratePence: number,
});

export const timelineKinds = [
  ...ladderSteps,
  'flagged',
  'urgent',
  'escalated',
  'cap',
  'uplift',
  'team',
  'trips',
  'covered',
] as const;

const staffing = object({
  /** False for a Hub trip. */
  applies: flag,
  urgent: flag,
  escalated: flag,
  /** The first look at a new request is still to come. */
  checking: flag,
  hardReason: string.nullable(),
  upliftCapPence: number,
  /** What the uplifts given so far add to the bill if every place is worked. */
  upliftCostPence: number,
  /** Every place on the shifts that have a gap, for pricing a cap. */
  gapMinutes: number,
  ratePence: number,
  openPlaces: number,
  firstGapId: string.nullable(),
  stepsLeft: list(oneOf(ladderSteps)),
  nextStepAt: string.nullable(),
  canMakeTrips: flag,
  /** The latest 50, oldest first. */
  timeline: list(
    object({
      id: number,
      kind: oneOf(timelineKinds),
      summary: string,
      at: string,
      /** Places filled from then until the next entry. */
      filledSince: number,
    }),
  ),
});
export type Staffing = InferType<typeof staffing>;

const queueItem = object({
  id: string,
  level: oneOf(riskLevels),
  escalated: flag,
  hardToStaff: flag,
  withCoordinator: flag,
  title: string,
  companyName: string,
  locality: string,
  openPlaces: number,
  firstGapId: string,
  startsAt: string,
  endsAt: string,
});
export type QueueItem = InferType<typeof queueItem>;

const shiftTimes = object({ id: string, startsAt: string, endsAt: string });

const teamPlan = object({
  /** The unfilled places that were planned for. */
  places: number,
  covered: number,
  /** The solver's proof that no plan from these seekers covers more. */
  upperBound: number,
  seekerCount: number,
  /** Shifts with a gap beyond those planned for. */
  laterShifts: number,
  members: list(
    object({
      workerId: string,
      name: string,
      miles: number,
      minutes: number,
      shifts: list(shiftTimes),
    }),
  ),
});
export type TeamPlan = InferType<typeof teamPlan>;

const fillFigures = object({
  places: number,
  filled: number,
  /** From posting to booking, on average. */
  minutesToFill: number.nullable(),
});

export const staffingRoutes = {
  reach: route({
    method: 'POST',
    path: '/requests/reach',
    summary: 'How many qualified, free seekers a request would reach. Counts only',
    access: ['provider'],
    input: newRequest,
    reply: reach,
    refusals: ['provider_not_approved', 'unknown_role', 'bad_times', 'bad_pattern'],
  }),
  get: route({
    method: 'GET',
    path: '/requests/:id/staffing',
    summary: "What has been done to fill a request's gaps, and what comes next",
    access: hirers,
    input: byId,
    reply: staffing,
  }),
  setTerms: route({
    method: 'PUT',
    path: '/requests/:id/staffing',
    summary: 'Flag a request as hard to staff, or stop. Only its provider can set the uplift cap',
    access: hirers,
    input: object({ id, ...staffingTerms }),
    reply: done,
    refusals: ['not_applicable'],
  }),
  climb: route({
    method: 'POST',
    path: '/requests/:id/staffing/climb',
    summary: 'Take the next step now. Naming the step makes a repeat harmless',
    access: hirers,
    input: object({ id, step: oneOf(ladderSteps) }),
    reply: done,
    refusals: ['not_applicable'],
  }),
  queue: route({
    method: 'GET',
    path: '/staffing/queue',
    summary: 'Requests with gaps: urgent ones first, then by risk',
    access: ['coordinator'],
    input: object({ only: oneOf(['urgent', 'atRisk']).optional(), ...paging }),
    reply: page(queueItem),
  }),
  candidates: route({
    method: 'GET',
    path: '/shifts/:id/candidates',
    summary:
      'The 30 nearest matching seekers, or those with a name, and whether each can take the shift',
    access: ['coordinator'],
    input: object({ id, q: freeText(100).optional() }),
    reply: page(
      object({
        id: string,
        name: string,
        phone: string.nullable(),
        miles: number.nullable(),
        favourite: flag,
        invited: flag,
        /** Why they cannot take it. */
        reason: string.nullable(),
      }),
    ).shape({
      requestId: string,
      title: string,
      startsAt: string,
      endsAt: string,
      placesLeft: number,
    }),
  }),
  assign: route({
    method: 'POST',
    path: '/shifts/:id/assign',
    summary: 'Book a seeker who has agreed to a shift, until it ends',
    access: ['coordinator'],
    input: object({ id, workerId: id }),
    reply: booking,
    refusals: [...ineligibleCodes, 'whole_trip'],
  }),
  proposeTeam: route({
    method: 'POST',
    path: '/requests/:id/team-plan',
    summary:
      'Find the plan that covers most gaps, with the fewest people and the least travel. Nothing is sent',
    access: ['coordinator'],
    input: object({ id, miles: wholeNumber(1, WIDER_MILES).optional() }),
    reply: teamPlan,
    refusals: ['not_applicable', 'solver_busy'],
  }),
  invite: route({
    method: 'POST',
    path: '/requests/:id/team-invitations',
    summary: 'Invite each seeker to their own shifts. They still choose',
    access: ['coordinator'],
    input: object({
      id,
      members: list(
        object({ workerId: id, shiftIds: list(id, MAX_PLANNED_SHIFTS).min(1) }).required(),
        MAX_PLANNED_SEEKERS,
      ).min(1),
    }),
    reply: object({ invited: number }),
    refusals: ['not_applicable'],
  }),
  fillReport: route({
    method: 'GET',
    path: '/staffing/fill-report',
    summary: 'Fill rate and time to fill by postcode area, worst first, for days that have ended',
    access: ['coordinator'],
    input: object({ from: date.label('From'), to: date.label('To') }),
    reply: page(fillFigures.shape({ area: string, name: string })).shape({ total: fillFigures }),
  }),
};
