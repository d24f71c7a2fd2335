import { searchRoutes } from '@flexshift/contract/search';
import { handle, type Module } from '#platform/module';
import { readAvailability, setAvailability } from './availability';
import { describeWork } from './describe-work';
import { forgetSearch, listSavedSearches, saveSearch } from './saved-searches';
import { countResults, searchWork } from './search-work';
import { sendAlerts } from './send-alerts';
import { suggestSearches } from './suggest-searches';
import { tidyListings } from './tidy-listings';

export const search: Module = {
  handlers: [
    handle(searchRoutes.search, searchWork),
    handle(searchRoutes.trips, (ctx, input) => searchWork(ctx, { ...input, kinds: ['hub'] })),
    handle(searchRoutes.count, countResults),
    handle(searchRoutes.suggestions, suggestSearches),
    handle(searchRoutes.shift, describeWork),
    handle(searchRoutes.trip, describeWork),
    handle(searchRoutes.saved, listSavedSearches),
    handle(searchRoutes.save, saveSearch),
    handle(searchRoutes.forget, forgetSearch),
    handle(searchRoutes.availability, readAvailability),
    handle(searchRoutes.setAvailability, setAvailability),
  ],
  sweeps: [
    { name: 'tidy-listings', agencyOnly: true, run: tidyListings },
    { name: 'send-search-alerts', agencyOnly: true, run: sendAlerts },
  ],
  invariants: [
    {
      name: 'A listed shift is open, and listed as it stands',
      query: `select count(*) as broken from listing l left join shift s using (id) where l.kind = 'flex'
        and (s.is_open, s.starts_at, s.uplift_pence) is distinct from (true, l.starts_at, l.uplift_pence)`,
    },
  ],
};
