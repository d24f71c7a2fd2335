import { ineligibleCodes } from '@flexshift/rules/eligibility/facts';
import { booking } from './bookings';
import { byId, clockTime, date, id, number, object, slug, string, text } from './core/fields';
import { route } from './core/route';
import { headcount, workNotes } from './requests';

export const tripRoutes = {
  create: route({
    method: 'POST',
    path: '/trips',
    summary: 'Create a Hub trip of 12-hour days',
    access: ['coordinator'],
    input: object({
      siteId: id.label('Site'),
      role: slug.label('Role'),
      startDate: date.label('First day'),
      startTime: clockTime.label('Daily start'),
      days: number.oneOf([3, 4, 7]).label('Days'),
      capacity: headcount.label('Places'),
      pickupPoint: text(300).label('Pickup'),
      returnPoint: text(300).label('Return'),
      accommodation: text(500).label('Accommodation'),
      ...workNotes,
    }),
    reply: object({ id: string }),
    refusals: ['provider_not_approved', 'unknown_role', 'bad_times'],
    deduplicated: true,
  }),
  join: route({
    method: 'POST',
    path: '/trips/:id/join',
    summary: "Book a whole Hub trip. Gives the first day's booking, and the same one on a repeat",
    access: ['seeker'],
    input: byId,
    reply: booking,
    refusals: ineligibleCodes,
  }),
};
