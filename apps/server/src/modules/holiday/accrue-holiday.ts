import type { Context } from '#platform/context';

/** Called in the transaction that posts these work entries. */
export async function accrueHoliday(_ctx: Context, _workEntryIds: number[]): Promise<void> {}
