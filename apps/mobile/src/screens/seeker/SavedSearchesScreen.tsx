import { searchRoutes, type SearchCriteria } from '@flexshift/contract/search';
import type { ReactNode } from 'react';
import { filtersOf, paramsOf } from '@/components/search/criteria';
import { useRoleText } from '@/components/search/RoleSearch';
import { ActionButton, Button, Card, ListScreen, Row, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

function SavedSearch({
  id,
  name,
  criteria,
}: {
  id: string;
  name: string;
  criteria: SearchCriteria;
}): ReactNode {
  const nav = useNav();
  const role = useRoleText(criteria.role) || 'Any role';
  return (
    <Card stripe="primary">
      <Text variant="title">{name}</Text>
      <Text>{[role, ...filtersOf(criteria).map(({ label }) => label)].join(' · ')}</Text>
      <Row equal gap="md">
        <ActionButton
          small
          variant="dangerTinted"
          label="Delete"
          accessibilityLabel={`Delete ${name}`}
          route={searchRoutes.forget}
          input={{ id }}
          confirm={{ title: `Delete “${name}”?` }}
          success="Search deleted"
        />
        <Button
          small
          label="See results"
          accessibilityLabel={`See results for ${name}`}
          onPress={() => nav.go('ShiftBoard', paramsOf({ sort: 'soonest', ...criteria }))}
        />
      </Row>
    </Card>
  );
}

export default function SavedSearchesScreen(): ReactNode {
  const nav = useNav();
  return (
    <ListScreen
      title="Saved searches"
      list={useApiList(searchRoutes.saved)}
      header={
        <Text>
          New matches go to your inbox. Where a search sets no distance or times, your availability
          applies.
        </Text>
      }
      renderItem={(saved) => <SavedSearch {...saved} />}
      empty={{
        icon: 'bookmark',
        title: 'No saved searches',
        hint: 'Search for a role or set a filter, then tap Save search.',
        action: (
          <Button small variant="tinted" label="Find work" onPress={() => nav.go('ShiftBoard')} />
        ),
      }}
    />
  );
}
