import { placementRoutes } from '@flexshift/contract/placements';
import { countOf, formatDate } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/form';
import { PersonLine } from '@/components/seekers/PersonLine';
import { standingBadges } from '@/components/seekers/wording';
import { ActionButton, Card, ListScreen, optionsOf, Row, Segments, Stack } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

const views = { all: 'Everyone', favourite: 'Favourites', blocked: 'Blocked' };
const route = placementRoutes.setStanding;

export default function PeopleScreen(): ReactNode {
  const [text, setText] = useState('');
  const [view, setView] = useState<keyof typeof views>('all');
  const list = useApiList(
    placementRoutes.people,
    { q: useDebounced(text.trim()), standing: view === 'all' ? undefined : view },
    { keepPrevious: true },
  );
  return (
    <ListScreen
      title="Your people"
      toolbar={
        <Stack gap="sm">
          <SearchBox label="Search by name" value={text} onChange={setText} />
          <Segments
            label="Who to show"
            options={optionsOf(views)}
            value={view}
            onChange={setView}
          />
        </Stack>
      }
      list={list}
      empty={{
        icon: 'users',
        title: 'Nobody here',
        hint: 'Those who book with you are listed under Everyone. Favourites are asked first when you post.',
      }}
      renderItem={({ id, name, standing, workedCount, lastWorkedOn }) => (
        <Card>
          <PersonLine
            name={name}
            detail={
              lastWorkedOn
                ? `${countOf(workedCount, 'shift')}, last on ${formatDate(lastWorkedOn)}`
                : 'No shifts worked yet'
            }
            badge={standing ? standingBadges[standing] : undefined}
          />
          {standing ? (
            <ActionButton
              route={route}
              input={{ id, standing: null }}
              label={standing === 'blocked' ? 'Unblock' : 'Remove from favourites'}
              variant="secondary"
              small
            />
          ) : (
            <Row equal gap="md">
              <ActionButton
                route={route}
                input={{ id, standing: 'blocked' }}
                label="Block"
                accessibilityLabel={`Block ${name}`}
                variant="dangerTinted"
                small
                confirm={{
                  title: `Block ${name}?`,
                  message:
                    'Their future shifts with you are cancelled and reopen, and they no longer see your work.',
                }}
              />
              <ActionButton
                route={route}
                input={{ id, standing: 'favourite' }}
                label="Favourite"
                accessibilityLabel={`Make ${name} a favourite`}
                icon="star"
                variant="tinted"
                small
              />
            </Row>
          )}
        </Card>
      )}
    />
  );
}
