import type { ReplyOf } from '@flexshift/contract/core/route';
import { MAX_LEAVE_DATES, type leaveRoutes } from '@flexshift/contract/holiday';
import { readHours } from '@flexshift/rules/notation';
import { addDays, datesThrough, type PlainDate } from '@flexshift/rules/time/dates';
import { useState } from 'react';
import { toggled } from '@/components/ui';
import { useToday } from '@/hooks/useNow';

export type LeaveOptions = ReplyOf<typeof leaveRoutes.options>;
type Amount = 'usual' | 'all' | 'other';

export interface LeaveChoice {
  prepaid: boolean;
  setPrepaid: (prepaid: boolean) => void;
  freeMinutes: number;
  amount: Amount;
  setAmount: (amount: Amount) => void;
  typedHours: string;
  setTypedHours: (text: string) => void;
  /** NaN while the typed hours cannot be read. */
  minutes: number;
  dates: PlainDate[];
  isFree: (date: PlainDate) => boolean;
  toggleDate: (date: PlainDate) => void;
}

/** Until a date is tapped, the next free ones are suggested: as many as the time needs. */
export function useLeaveChoice(options: LeaveOptions): LeaveChoice {
  const { firstDate, lastDate, workDates, leaveDates, usualDayMinutes } = options;
  const today = useToday();
  const [prepaid, setPrepaid] = useState(options.freeMinutes === 0);
  const [amount, setAmount] = useState<Amount>('usual');
  const [typedHours, setTypedHours] = useState('');
  const [picked, setPicked] = useState<PlainDate[] | null>(null);

  const freeMinutes = prepaid ? options.freePrepaidMinutes : options.freeMinutes;
  const minutes = {
    usual: Math.min(freeMinutes, usualDayMinutes * (picked?.length || 1)),
    all: freeMinutes,
    other: readHours(typedHours),
  }[amount];
  const isFree = (date: PlainDate): boolean =>
    date >= firstDate &&
    date <= lastDate &&
    !workDates.includes(date) &&
    !leaveDates.includes(date);
  const datesNeeded = Math.min(
    Math.ceil(Math.min(minutes, freeMinutes) / usualDayMinutes) || 1,
    MAX_LEAVE_DATES,
  );
  const dates =
    picked ?? datesThrough(addDays(today, 1), lastDate).filter(isFree).slice(0, datesNeeded);

  return {
    prepaid,
    setPrepaid,
    freeMinutes,
    amount,
    setAmount,
    typedHours,
    setTypedHours,
    minutes,
    dates,
    isFree,
    // The first tap replaces the suggestion, since it says which day was wanted.
    toggleDate: (date) =>
      setPicked(toggled(picked ?? (dates.includes(date) ? dates : []), date).sort()),
  };
}
