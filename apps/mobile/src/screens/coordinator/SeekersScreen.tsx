import { seekerRoutes } from '@flexshift/contract/workers';
import { formatDate } from '@flexshift/rules/format';
import { workerStatuses } from '@flexshift/rules/vocabulary';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/form';
import { PersonLine } from '@/components/seekers/PersonLine';
import { statusBadges } from '@/components/seekers/wording';
import { Card, Chip, ChipScroller, ListScreen } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNav } from '@/navigation/useNav';

export default function SeekersScreen(params: { status?: string }): ReactNode {
  const nav = useNav();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim(), 200);
  const status = workerStatuses.find((known) => known === params.status);
  const list = useApiList(
    seekerRoutes.list,
    { q, status: status && [status] },
    { keepPrevious: true },
  );
  return (
    <ListScreen
      title="Seekers"
      wide
      toolbar={
        <>
          <SearchBox label="Search by name or email" value={text} onChange={setText} />
          <ChipScroller>
            {[undefined, ...workerStatuses].map((option) => (
              <Chip
                key={option ?? 'all'}
                label={option ? statusBadges[option].label : 'All'}
                selected={option === status}
                onPress={() => nav.setParams({ status: option })}
              />
            ))}
          </ChipScroller>
        </>
      }
      list={list}
      loading="Loading seekers…"
      empty={{
        icon: 'users',
        title: q ? 'Nobody matches' : status ? 'Nobody is at this step' : 'No seekers yet',
        hint: q
          ? 'Try part of a name, or a whole email.'
          : 'People appear here once they apply in the app.',
      }}
      renderItem={(seeker) => (
        <Card onPress={() => nav.go('Seeker', { id: seeker.id })}>
          <PersonLine
            name={seeker.name}
            badge={statusBadges[seeker.status]}
            detail={[seeker.postcode, `applied ${formatDate(seeker.createdAt)}`]
              .filter(Boolean)
              .join(' · ')}
          />
        </Card>
      )}
    />
  );
}
