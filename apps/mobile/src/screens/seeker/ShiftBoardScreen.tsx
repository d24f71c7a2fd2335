import type { ReactNode } from 'react';
import type { SearchParams } from '@/components/search/criteria';
import { SearchView } from '@/components/search/SearchView';

export default function ShiftBoardScreen(params: SearchParams): ReactNode {
  return (
    <SearchView
      title="Shifts"
      params={params}
      defaultSort="bestMatch"
      empty={{ icon: 'search', title: 'No open shifts match your filters.' }}
    />
  );
}
