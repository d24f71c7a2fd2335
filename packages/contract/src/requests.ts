import {
  flag,
  freeText,
  id,
  instant,
  list,
  object,
  oneOf,
  slug,
  string,
  wholeNumber,
} from './core/fields';
import { route } from './core/route';

export const headcount = wholeNumber(1, 200).label('Headcount');

/** What a seeker must be told before taking the work. */
export const workNotes = {
  kit: freeText(500).label('Kit').optional(),
  safetyNotes: freeText(1000).label('Safety notes').optional(),
};

const newRequest = object({
  siteId: id.label('Site'),
  role: slug.label('Role'),
  start: instant.label('Start'),
  end: instant.label('End'),
  headcount,
  term: oneOf(['oneOff', 'longTerm']).optional(),
  urgent: flag.optional(),
  breakMinutes: wholeNumber(0, 240).label('Unpaid break').optional(),
  ...workNotes,
});

export const requestRoutes = {
  post: route({
    method: 'POST',
    path: '/requests',
    summary: 'Post a request for staff',
    access: ['provider'],
    input: newRequest,
    reply: object({ id: string, shifts: list(object({ id: string })) }),
    refusals: ['provider_not_approved', 'unknown_role', 'bad_times'],
    deduplicated: true,
  }),
};
