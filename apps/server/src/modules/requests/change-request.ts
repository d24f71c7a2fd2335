import type { InputOf } from '@flexshift/contract/core/route';
import type { requestRoutes } from '@flexshift/contract/requests';
import { formatDate } from '@flexshift/rules/format';
import {
  describeDays,
  fallsOn,
  rotationStarting,
  shiftOn,
  type Days,
} from '@flexshift/rules/pattern';
import { addDays, datesThrough, type PlainDate } from '@flexshift/rules/time/dates';
import { latest, ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import type { Context } from '#platform/context';
import { conflict, invalid } from '#platform/refusal';
import { cancelShifts, changeShifts, type ShiftChange } from './change-shifts';
import { checkTimes, checkWithinAYear } from './check-times';
import { layOngoingTo } from './lay-shifts';
import { findShift, type RequestRow } from './own-request';
import {
  addShifts,
  cancelWhere,
  changing,
  requirePattern,
  savePattern,
  shiftsToCome,
  type Dated,
  type Done,
} from './revise';

type Input<Name extends keyof typeof requestRoutes> = InputOf<(typeof requestRoutes)[Name]>;

function changeOf(shift: Dated, input: Omit<Input<'changeShift'>, 'id'>): ShiftChange {
  const { date = shift.date, breakMinutes, headcount } = input;
  const [start, end] = [ukTimeOf(shift.startsAt), ukTimeOf(shift.endsAt)];
  const { startTime = start, endTime = end } = input;
  const isMoved = date !== shift.date || startTime !== start || endTime !== end;
  return {
    id: shift.id,
    breakMinutes,
    headcount,
    ...(isMoved && shiftOn(date, { startTime, endTime })),
  };
}

function newDaysOf(
  request: RequestRow,
  { weekdays, rotation }: Pick<Input<'change'>, 'weekdays' | 'rotation'>,
  changeDate: PlainDate,
): Days | undefined {
  if (!weekdays && !rotation) return undefined;
  if (weekdays && rotation)
    throw invalid('bad_pattern', 'A pattern has either weekdays or a rotation', 'rotation');
  const { from } = requirePattern(request);
  return {
    from,
    weekdays: weekdays && [...new Set(weekdays)].sort(),
    rotation: rotation && rotationStarting(latest(changeDate, from), rotation, from),
  };
}

export function changeRequest(ctx: Context, { id, ...input }: Input<'change'>): Done {
  return changing(ctx, id, async (tx, locked) => {
    const today = ukDateOf(tx.now);
    const from = locked.kind === 'hub' ? today : latest(input.from ?? today, today);
    checkWithinAYear(tx.now, from, 'from');
    // Until that date the old pattern stands, so its shifts must exist before it is replaced.
    const laid = await layOngoingTo(tx, locked, addDays(from, -1));
    const { headcount = laid.headcount } = input;
    const request = { ...laid, headcount };
    const days = newDaysOf(request, input, from);

    const wanted = (await shiftsToCome(tx, id)).filter(({ date }) => date >= from);
    if (wanted.length === 0 && !request.laidTo)
      throw conflict('not_changeable', `There are no shifts to come from ${formatDate(from)}`);
    if (days) await cancelWhere(tx, id, (date) => date >= from && !fallsOn(days, date));
    const kept = wanted.filter(({ date }) => !days || fallsOn(days, date));
    await changeShifts(
      tx,
      kept.map((shift) => changeOf(shift, input)),
    );
    await tx.db.updateTable('request').set({ headcount }).where('id', '=', id).execute();
    const old = request.pattern;
    if (!old) return;

    const {
      startTime = old.startTime,
      endTime = old.endTime,
      breakMinutes = old.breakMinutes,
    } = input;
    const pattern = { ...old, ...days, startTime, endTime, breakMinutes };
    checkTimes(tx.now, { ...shiftOn(addDays(today, 1), pattern), breakMinutes });
    await savePattern(
      tx,
      request,
      pattern,
      days && `Days changed to ${describeDays(days)} from ${formatDate(from)}`,
    );
    if (days) await addShifts(tx, request, pattern, from);
  });
}

export function setRequestEnd(ctx: Context, { id, until }: Input<'setEnd'>): Done {
  return changing(ctx, id, async (tx, request) => {
    const old = requirePattern(request);
    if (until) checkWithinAYear(tx.now, until, 'until');
    if (until && until < latest(old.from, ukDateOf(tx.now)))
      throw invalid(
        'bad_pattern',
        'That date is before the next shift. To stop all of it, cancel the request.',
        'until',
      );
    const pattern = { ...old, until };
    await savePattern(
      tx,
      request,
      pattern,
      until ? `Set to end on ${formatDate(until)}` : 'Made ongoing',
    );
    if (until) await cancelWhere(tx, id, (date) => date > until);
    await addShifts(tx, request, pattern, addDays(old.until ?? request.laidTo ?? old.from, 1));
  });
}

export function pauseRequest(ctx: Context, { id, first, last, resume }: Input<'pause'>): Done {
  return changing(ctx, id, async (tx, request) => {
    const old = requirePattern(request);
    const from = latest(first, ukDateOf(tx.now));
    if (last < from)
      throw invalid(
        'bad_pattern',
        'The last date must not be before the first, or in the past',
        'last',
      );
    checkWithinAYear(tx.now, last, 'last');
    const isWithin = (date: PlainDate): boolean => date >= from && date <= last;
    const skip = [
      ...old.skip.filter((date) => !isWithin(date)),
      ...(resume ? [] : datesThrough(from, last)),
    ];
    const pattern = { ...old, skip };
    await savePattern(
      tx,
      request,
      pattern,
      `${resume ? 'Resumed' : 'Paused'} from ${formatDate(from)} to ${formatDate(last)}`,
    );
    if (!resume) return cancelWhere(tx, id, isWithin);
    const laidTo = request.laidTo ?? last;
    return addShifts(tx, request, pattern, from, last < laidTo ? last : laidTo);
  });
}

export function cancelRequest(ctx: Context, { id }: { id: string }): Done {
  return changing(ctx, id, async (tx, request) => {
    const { pattern, cancelledAt, laidTo } = request;
    if (pattern)
      await savePattern(tx, request, { ...pattern, until: addDays(ukDateOf(tx.now), -1) });
    if ((await cancelWhere(tx, id, () => true)) === 0 && !cancelledAt && !laidTo)
      throw conflict('not_changeable', 'Every shift of this request has already started');
  });
}

export async function changeShift(ctx: Context, { id, ...input }: Input<'changeShift'>): Done {
  return changing(ctx, (await findShift(ctx, id)).requestId, async (tx, { kind }) => {
    const shift = await findShift(tx, id);
    const date = ukDateOf(shift.startsAt);
    if (kind === 'hub') throw conflict('not_changeable', 'A Hub trip is changed whole');
    if (kind === 'longTerm' && (input.date ?? date) !== date)
      throw conflict('not_changeable', "A long-term shift can't move to another date");
    await changeShifts(tx, [changeOf({ ...shift, date }, input)]);
  });
}

export async function cancelShift(ctx: Context, { id }: { id: string }): Done {
  const { requestId, startsAt } = await findShift(ctx, id);
  return changing(ctx, requestId, async (tx, request) => {
    const { kind, pattern } = request;
    if (kind === 'hub') throw conflict('not_changeable', 'A Hub trip is cancelled whole');
    await cancelShifts(tx, [id]);
    if (!pattern) return;
    // So that no later change of pattern posts it again.
    const skip = [...new Set([...pattern.skip, ukDateOf(startsAt)])];
    await savePattern(tx, request, { ...pattern, skip });
  });
}
