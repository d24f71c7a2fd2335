import { ageOn, type PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import { invalid } from '#platform/refusal';

const YOUNGEST = 16;
const OLDEST = 110;

export function checkAge(ctx: Context, dob: PlainDate): void {
  const age = ageOn(dob, ukDateOf(ctx.now));
  if (age < 0 || age > OLDEST) throw invalid('bad_age', 'Check the year of birth', 'dob');
  if (age < YOUNGEST) throw invalid('bad_age', `The minimum age to work is ${YOUNGEST}`, 'dob');
}
