import type { Scheduled } from '../attendance';
import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';
import type { Qualification, WorkerStatus } from '../vocabulary';

/** A shift, booked or wanted, as the working time rules see it. */
export interface Work extends Scheduled {
  shiftId: string;
  requestId: string;
  blocksUntil: Instant;
  tripDays: number | null;
  compensatoryRest: boolean;
}

export interface ShiftFacts extends Work {
  providerId: string;
  cancelled: boolean;
  placesLeft: number;
  qualifications: Qualification[];
  favouritesUntil: Instant | null;
  /** Worker ids, first in line first. */
  waitlist?: string[];
}

export interface WorkerFacts {
  id: string;
  status: WorkerStatus;
  dob: PlainDate;
  rtwExpiresOn: PlainDate | null;
  weeklyCapMinutes: number | null;
  optedOut: boolean;
  firstWorkAt: Instant | null;
  qualifications: { code: Qualification; expiresOn: PlainDate | null }[];
  /** By provider id. */
  standings: Record<string, 'favourite' | 'blocked'>;
  /** Live bookings within `AVERAGING_WEEKS` of the shifts to be checked. */
  bookings: Work[];
  leaveDates: PlainDate[];
}

export const AVERAGING_WEEKS = 17;
/** No other rule looks further either way: a fortnight, and the rests across its edges. */
export const REST_WEEKS = 3;

/** In the order that they are checked. */
export const ineligibleCodes = [
  'not_active',
  'right_to_work',
  'qualification',
  'shift_closed',
  'favourites_first',
  'shift_full',
  'overlap',
  'on_leave',
  'daily_rest',
  'weekly_rest',
  'opt_out_needed',
  'visa_hours',
  'young_worker',
] as const;

export interface Ineligible {
  code: (typeof ineligibleCodes)[number];
  message: string;
}
