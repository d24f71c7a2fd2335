import type { Page } from '@flexshift/contract/core/fields';
import type { InfiniteData } from '@tanstack/react-query';
import { sumOf } from '@flexshift/rules/money';

export type Pages = InfiniteData<Page<unknown>, string | null>;

/** How far above and below the screen a refetch reaches. */
const MARGIN_ROWS = 30;

const rowsIn = (pages: Page<unknown>[]): number => sumOf(pages, ({ items }) => items.length);

/**
 * Holds a refetch of a long list to the pages near the screen. Those further down are dropped, and
 * those further up are kept as they were, so the reader keeps their place. Either sort is fetched
 * again when the reader nears it. A list that never says what it shows is refetched whole.
 */
export class Pager {
  private firstShown = 0;
  private lastShown = Infinity;
  /** Rows at the top that the last refetch left as they were. */
  private staleRows = 0;

  /** True when the reader has neared rows that are out of date. */
  show(first: number, last: number): boolean {
    [this.firstShown, this.lastShown] = [first, last];
    const nearsStale = this.staleRows > 0 && first - MARGIN_ROWS / 2 < this.staleRows;
    if (nearsStale) this.staleRows = 0;
    return nearsStale;
  }

  showEnd(): void {
    this.lastShown = Infinity;
  }

  wantsMoreThan(pages: Page<unknown>[]): boolean {
    return rowsIn(pages) <= this.lastShown + MARGIN_ROWS;
  }

  async pageAt(
    cursor: string | null,
    held: Pages | undefined,
    fetchPage: () => Promise<Page<unknown>>,
  ): Promise<Page<unknown>> {
    const index = held?.pageParams.indexOf(cursor) ?? -1;
    const kept = held?.pages[index];
    if (index === 0) this.staleRows = 0;
    const rowsToItsEnd = rowsIn(held?.pages.slice(0, index + 1) ?? []);
    if (!kept?.nextCursor || rowsToItsEnd > this.firstShown - MARGIN_ROWS) return fetchPage();

    this.staleRows = rowsToItsEnd;
    if (index > 0) return kept;
    // The first page also carries the list's totals, which must be current.
    return { ...(await fetchPage()), items: kept.items, nextCursor: kept.nextCursor };
  }
}
