import { clockTime, date, flag, oneOf } from '@flexshift/contract/core/fields';
import {
  dates,
  newRequest,
  rotation,
  weekdays,
  type RequestInput,
} from '@flexshift/contract/requests';
import { fallsOn, shiftOn, type Days } from '@flexshift/rules/pattern';
import { addDays, datesThrough } from '@flexshift/rules/time/dates';
import { reach, type InferType, type NumberSchema, type Schema } from 'yup';

const rotationDays = (name: 'on' | 'off'): NumberSchema<number | undefined> =>
  neededWhen('rotation', (reach(rotation, name) as NumberSchema).optional());

/** A field of one way of repeating is ignored under any other. */
function neededWhen<Rule extends Schema>(repeat: 'weekdays' | 'rotation', rule: Rule): Rule {
  return rule.when(['term', 'repeat'], ([term, chosen]) =>
    term === 'longTerm' && chosen === repeat ? rule.defined() : rule.transform(() => undefined),
  );
}

const daysForm = newRequest.pick(['term']).shape({
  repeat: oneOf(['weekdays', 'rotation']),
  weekdays: neededWhen('weekdays', weekdays.optional()),
  on: rotationDays('on'),
  off: rotationDays('off'),
});
export type DaysForm = InferType<typeof daysForm>;

export const changeDaysForm = daysForm.shape({ from: date.label('From') });

export function toDays({ weekdays, on, off }: DaysForm): Pick<Days, 'weekdays' | 'rotation'> {
  return on && off ? { rotation: { on, off } } : { weekdays };
}

/** The form asks for a date and two times, where the route takes two instants and a pattern. */
export const requestForm = newRequest
  .omit(['start', 'end', 'pattern'])
  .concat(daysForm)
  .shape({
    date: date.label('Date'),
    startTime: clockTime.label('Start'),
    endTime: clockTime.label('End'),
    ongoing: flag,
    until: date
      .label('Last date')
      .optional()
      .when(['term', 'ongoing'], ([term, ongoing], rule) =>
        term === 'longTerm' && !ongoing ? rule.defined() : rule,
      ),
    skip: dates,
  });
export type RequestForm = InferType<typeof requestForm>;

/** Where the form shows a refusal of each field that `toRequest` makes. */
export const formFields: Record<string, keyof RequestForm> = {
  start: 'startTime',
  end: 'endTime',
  'pattern.until': 'until',
};

export function toRequest(values: RequestForm): RequestInput {
  const { date, startTime, endTime, repeat, weekdays, on, off, ongoing, until, skip, ...rest } =
    values;
  const { alsoOn, byApplication, ...common } = rest;
  const isLongTerm = values.term === 'longTerm';
  // "From Monday, on Saturdays and Sundays" starts on the Saturday.
  const first = datesThrough(date, addDays(date, 6)).find((day) =>
    fallsOn({ from: date, weekdays }, day),
  );
  const { startsAt: start, endsAt: end } = shiftOn(first ?? date, { startTime, endTime });
  if (!isLongTerm) return { ...common, start, end, alsoOn };
  return {
    ...common,
    start,
    end,
    byApplication,
    pattern: { ...toDays(values), skip, until: ongoing ? null : until },
  };
}

/** The request as it stands, or null while the form is incomplete. Notes bear on no estimate. */
export function draftOf({
  kit,
  safetyNotes,
  ...values
}: Partial<RequestForm>): RequestInput | null {
  const filled = Object.entries(values).filter(([, value]) => value != null && value !== '');
  const given = Object.fromEntries(filled);
  return requestForm.isValidSync(given) ? toRequest(requestForm.cast(given)) : null;
}
