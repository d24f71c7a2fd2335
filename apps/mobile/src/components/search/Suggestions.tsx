import { searchRoutes, type SearchCriteria } from '@flexshift/contract/search';
import { formatTally } from '@flexshift/rules/search';
import type { ReactNode } from 'react';
import { Badge, Menu, MenuRow, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { ChangeCriteria } from './useCriteria';

/** Ways out of a search that found nothing, each with how much it would find. */
export function Suggestions({
  criteria,
  onChoose,
}: {
  criteria: SearchCriteria;
  onChoose: ChangeCriteria;
}): ReactNode {
  const items = useApiQuery(searchRoutes.suggestions, criteria, { isPrivate: true }).data?.items;
  if (!items?.length) return null;
  return (
    <Stack style={{ alignSelf: 'stretch' }}>
      <Menu title="Try instead">
        {items.map((item) => (
          <MenuRow
            key={item.label}
            title={item.label}
            end={<Badge label={formatTally(item)} tone="primary" />}
            onPress={() => onChoose(item.criteria)}
          />
        ))}
      </Menu>
    </Stack>
  );
}
