import type { RequestInput } from '@flexshift/contract/requests';
import { formatAs } from '@flexshift/rules/format';
import {
  datesOf,
  fallsOn,
  ONGOING_DAYS_AHEAD,
  shiftOn,
  type Pattern,
} from '@flexshift/rules/pattern';
import { addDays, weekdayOf, type PlainDate } from '@flexshift/rules/time/dates';
import {
  addMinutes,
  dropSeconds,
  earliest,
  HOUR,
  minutesBetween,
  ukDateOf,
  ukTimeOf,
  type Instant,
} from '@flexshift/rules/time/instants';
import { invalid } from '#platform/refusal';
import { checkTimes, checkWithinAYear } from './check-times';
import type { NewRequest } from './create-request';

/** How far an ongoing pattern's shifts should reach today. */
export function horizonOf(now: Instant, { from }: Pattern): PlainDate {
  const today = ukDateOf(now);
  return addDays(from > today ? from : today, ONGOING_DAYS_AHEAD - 1);
}

function patternOf(now: Instant, input: RequestInput): Pattern {
  const from = ukDateOf(input.start);
  const given = input.pattern ?? { weekdays: [weekdayOf(from)], until: from };
  const { weekdays, rotation, until = null, skip = [] } = given;
  if (!weekdays === !rotation)
    throw invalid('bad_pattern', 'A pattern has either weekdays or a rotation', 'pattern');
  if (!fallsOn({ from, weekdays, rotation }, from)) {
    const message = `The first shift is on a ${formatAs(from, 'cccc')}, which is not one of the chosen days`;
    throw invalid('bad_pattern', message, 'start');
  }
  if (until && until < from)
    throw invalid('bad_pattern', 'The last date is before the first shift', 'pattern.until');
  if (until) checkWithinAYear(now, until, 'pattern.until');
  if (!until && input.term === 'oneOff')
    throw invalid('bad_pattern', 'Only a long-term request can be ongoing', 'pattern.until');
  return {
    ...{ from, rotation, until, skip },
    weekdays: weekdays && [...new Set(weekdays)].sort(),
    startTime: ukTimeOf(input.start),
    endTime: ukTimeOf(input.end),
    breakMinutes: input.breakMinutes ?? 0,
  };
}

/** Everybody else keeps at least half of the time that is left before the first shift. */
function firstRefusalEnd(now: Instant, input: RequestInput): Instant | undefined {
  if (!input.favouritesFirstHours) return undefined;
  const halfway = addMinutes(now, Math.floor(minutesBetween(now, input.start) / 2));
  return dropSeconds(earliest(addMinutes(now, input.favouritesFirstHours * HOUR), halfway));
}

/** Turns what a provider asked for into dated shifts. Posting and the estimate share it. */
export function planRequest(now: Instant, input: RequestInput): NewRequest {
  const { role, start, end, term, alsoOn = [], breakMinutes = 0, ...rest } = input;
  const kind = term ?? (input.pattern ? 'longTerm' : 'oneOff');
  const first = { startsAt: start, endsAt: end };
  checkTimes(now, { ...first, breakMinutes });
  if (alsoOn.length > 0 && (input.pattern || kind === 'longTerm'))
    throw invalid('bad_pattern', 'More dates go only with a single one-off shift', 'alsoOn');
  if (input.byApplication && kind !== 'longTerm')
    throw invalid('bad_pattern', 'Only a long-term request takes applications', 'byApplication');

  const pattern = patternOf(now, input);
  const last = pattern.until ?? horizonOf(now, pattern);
  const dates = [...new Set([...datesOf(pattern, pattern.from, last), ...alsoOn])].sort();
  if (dates.length === 0)
    throw invalid('bad_pattern', 'Every date of that pattern is skipped', 'pattern.skip');
  return {
    ...rest,
    roleId: role,
    kind,
    breakMinutes,
    // The first keeps its own instants, which may say which of a repeated hour is meant.
    shifts: dates.map((date) => (date === pattern.from ? first : shiftOn(date, pattern))),
    pattern: kind === 'longTerm' ? pattern : undefined,
    laidTo: pattern.until ? undefined : last,
    favouritesUntil: firstRefusalEnd(now, input),
  };
}
