import { holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { formatDuration, formatPence } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/form';
import { Avatar, Card, ListScreen, Row, Stack, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNav } from '@/navigation/useNav';

/** A whole screen, so that the list can recycle its rows. */
export function BalanceList({ title, toolbar }: { title: string; toolbar: ReactNode }): ReactNode {
  const nav = useNav();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const list = useApiList(holidayAdminRoutes.balances, { q }, { keepPrevious: true });
  return (
    <ListScreen
      title={title}
      toolbar={toolbar}
      header={
        <SearchBox label="Search by name" value={search} onChange={setSearch} maxLength={100} />
      }
      list={list}
      loading="Loading balances…"
      empty={
        q
          ? {
              icon: 'search',
              title: 'Nobody has that name',
              hint: 'Check the spelling, or try part of it.',
            }
          : {
              icon: 'sun',
              title: 'No holiday is owed',
              hint: 'Balances appear as timesheets are approved. Search to open anyone.',
            }
      }
      renderItem={({ id, name, pence, minutes, rolledUp, isLeaver }) => (
        <Card onPress={() => nav.go('WorkerHoliday', { id })}>
          <Row gap="md">
            <Avatar name={name} />
            <Stack grow gap="none">
              <Text variant="title">{name}</Text>
              <Text tone="secondary">
                {[formatDuration(minutes), rolledUp && 'Rolled up', isLeaver && 'Leaver']
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </Stack>
            <Text variant="title">{formatPence(pence)}</Text>
          </Row>
        </Card>
      )}
    />
  );
}
