import type { SearchCriteria } from '@flexshift/contract/search';
import type { Instant } from '@flexshift/rules/time/instants';
import type { ColumnType, Generated } from 'kysely';

// `listing` is kept by triggers, and read only by search-statement.ts.
declare module '#platform/database/schema' {
  interface Tables {
    savedSearch: {
      id: Generated<string>;
      tenantId: string;
      accountId: string;
      name: string;
      criteria: ColumnType<SearchCriteria, string, string>;
      createdAt: Instant;
      checkedAt: Instant;
    };
    /** A seeker has been told of this listing. */
    searchAlert: { tenantId: string; accountId: string; listingId: string; sentAt: Instant };
  }
}
