import type { ReactNode } from 'react';
import type { SearchParams } from '@/components/search/criteria';
import { SearchView } from '@/components/search/SearchView';

export default function HubTripsScreen(params: SearchParams): ReactNode {
  return (
    <SearchView
      title="Hub trips"
      params={params}
      defaultSort="soonest"
      kinds={['hub']}
      empty={{ icon: 'map', title: 'No Hub trips match your filters.' }}
    />
  );
}
