import { placementRoutes } from '@flexshift/contract/placements';
import { countOf } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/form';
import {
  ActionButton,
  Avatar,
  Badge,
  QueryView,
  Row,
  Sheet,
  ShowMore,
  Stack,
  Text,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

export function InviteSheet({
  requestId,
  onClose,
}: {
  requestId: string;
  onClose: () => void;
}): ReactNode {
  const [text, setText] = useState('');
  const [invited, setInvited] = useState<string[]>([]);
  const list = useApiList(
    placementRoutes.people,
    { q: useDebounced(text.trim()) },
    { keepPrevious: true },
  );
  return (
    <Sheet title="Invite somebody" onClose={onClose}>
      <SearchBox label="Search by name" value={text} onChange={setText} />
      <QueryView query={list}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <Text tone="secondary">
                Nobody found. You can invite those who have booked with you before.
              </Text>
            )}
            {items
              .filter(({ standing }) => standing !== 'blocked')
              .map(({ id, name, standing, workedCount }) => (
                <Row key={id} gap="md">
                  <Avatar name={name} />
                  <Stack grow gap="none">
                    <Text variant="label">{name}</Text>
                    <Text variant="caption">{`${standing ? 'Favourite · ' : ''}${countOf(workedCount, 'shift')} worked`}</Text>
                  </Stack>
                  {invited.includes(id) ? (
                    <Badge label="Invited" tone="success" icon="check" />
                  ) : (
                    <ActionButton
                      route={placementRoutes.invite}
                      input={{ id: requestId, workerId: id }}
                      label="Invite"
                      accessibilityLabel={`Invite ${name}`}
                      variant="tinted"
                      small
                      onSuccess={() => setInvited((ids) => [...ids, id])}
                    />
                  )}
                </Row>
              ))}
            <ShowMore list={list} />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
