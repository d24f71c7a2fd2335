import { MAX_UPLIFT_PENCE } from '@flexshift/rules/uplift';
import { flag, wholeNumber } from './core/fields';

/** What a provider agrees to when posting. */
export const staffingTerms = {
  hardToStaff: flag.optional(),
  /** The most that hourly pay may be raised by. Any cap flags the request as hard to staff. */
  upliftCapPence: wholeNumber(0, MAX_UPLIFT_PENCE).label('Most extra pay').optional(),
};
