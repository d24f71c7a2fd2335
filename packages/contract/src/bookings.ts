import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { bookingStates } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import { byId, flag, object, oneOf, string } from './core/fields';
import { route, workers } from './core/route';

export const booking = object({
  id: string,
  shiftId: string,
  state: oneOf(bookingStates),
  startsAt: string,
  endsAt: string,
});
export type Booking = InferType<typeof booking>;

export const bookingRoutes = {
  claim: route({
    method: 'POST',
    path: '/shifts/:id/claim',
    summary: 'Book a shift. A repeat gives the same booking',
    access: ['seeker'],
    input: byId,
    reply: booking,
    refusals: [...ineligibleCodes, 'whole_trip', 'application_needed'],
  }),
  cancel: route({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary:
      "Cancel a booking up to 24 hours before it starts. Any of a trip's days cancels the trip",
    access: ['seeker'],
    input: byId,
    reply: booking,
    refusals: ['too_late_to_cancel'],
  }),
  optOut: route({
    method: 'GET',
    path: '/me/opt-out',
    summary: 'When the 48-hour opt-out was signed, if it stands',
    access: workers,
    reply: object({ signedAt: string.nullable() }),
  }),
  setOptOut: route({
    method: 'PUT',
    path: '/me/opt-out',
    summary: 'Sign or withdraw the opt-out from the 48-hour week',
    access: workers,
    input: object({ signed: flag }),
    reply: object({ signedAt: string.nullable() }),
  }),
};
