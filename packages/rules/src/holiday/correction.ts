import { availableIn, freeMinutesIn, post, type Amounts, type Books, type Entry } from './books';

export const WRITTEN_OFF = 'Already paid or booked, so it is not taken back';

/** Changes what is available at once. Gives whether any of it had to be written off. */
export function correct(books: Books, change: Partial<Entry> & Pick<Entry, 'working'>): boolean {
  post(books, { ...change, kind: 'correction' });
  const shortfall: Amounts = {
    pence: Math.max(0, -availableIn(books).pence),
    minutes: Math.max(0, -freeMinutesIn(books, false)),
    prepaidMinutes: Math.max(0, -freeMinutesIn(books, true)),
  };
  post(books, { ...change, ...shortfall, kind: 'writeOff', working: WRITTEN_OFF });
  return Object.values(shortfall).some((amount) => amount > 0);
}
