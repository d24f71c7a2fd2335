import type { HolidayEntry } from '@flexshift/contract/holiday';
import { entryNames } from '@flexshift/rules/holiday/books';
import { HOUR } from '@flexshift/rules/time/instants';
import type { CsvColumn } from '#platform/files/write-csv';

/** Four places give back the exact minutes. */
export function hoursCell(minutes: number): number {
  return Number((minutes / HOUR).toFixed(4));
}

/** Shared by a worker's statement and the agency's records. */
export const entryColumns: CsvColumn<HolidayEntry>[] = [
  ['Posted', (entry) => entry.postedOn],
  ['Entry', (entry) => entryNames[entry.kind]],
  ['Pay week', (entry) => entry.weekStart],
  ['Shift date', (entry) => entry.shift?.workDate ?? null],
  ['Site', (entry) => entry.shift?.siteName ?? null],
  ['Money (£)', (entry) => ({ pence: entry.pence })],
  ['Leave (hours)', (entry) => hoursCell(entry.minutes)],
  ['Time off already paid (hours)', (entry) => hoursCell(entry.prepaidMinutes)],
  ['Top-up paid (£)', (entry) => ({ pence: entry.topUpPence })],
  ['Working', (entry) => entry.working.replaceAll('\n', '. ')],
];
