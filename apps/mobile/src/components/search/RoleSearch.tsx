import { roleRoutes } from '@flexshift/contract/roles';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SearchBox } from '@/components/form';
import { Chip, ChipScroller, Row, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

const MAX_SUGGESTIONS = 6;

/** A search's role is a catalogue id, shown by its name, or else text, shown as it was typed. */
export function useRoleText(role = ''): string {
  const roles = useApiQuery(roleRoutes.list, {}, { enabled: role !== '' }).data?.items;
  return roles?.find(({ id }) => id === role)?.name ?? role;
}

interface RoleSearchProps {
  role: string | undefined;
  onChange: (role: string) => void;
  /** Sits beside the box. */
  end: ReactNode;
}

/** Searches while the seeker types, and suggests roles to narrow it to. */
export function RoleSearch({ role = '', onChange, end }: RoleSearchProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const roleText = useRoleText(role);
  const q = useDebounced(typed?.trim(), 250);
  const suggested = useApiQuery(
    roleRoutes.list,
    { q },
    { enabled: !!q, keepPrevious: true, isPrivate: true },
  );

  const search = useEffectEvent(onChange);
  useEffect(() => {
    if (q !== undefined) search(q);
  }, [q]);

  // A link or a suggestion has changed the role, which replaces what was typed.
  const dropTyping = useEffectEvent(() => role !== q && setTyped(null));
  useEffect(() => void dropTyping(), [role]);

  function choose(id: string): void {
    Keyboard.dismiss();
    setTyped(null);
    onChange(id);
  }

  return (
    <Stack gap="xs">
      <Row>
        <Stack grow>
          <SearchBox
            label="Search roles"
            maxLength={100}
            value={typed ?? roleText}
            onChange={setTyped}
          />
        </Stack>
        {end}
      </Row>
      {!!typed && !!q && !!suggested.data?.items.length && (
        <ChipScroller>
          {suggested.data.items.slice(0, MAX_SUGGESTIONS).map(({ id, name }) => (
            <Chip key={id} icon="search" label={name} onPress={() => choose(id)} />
          ))}
        </ChipScroller>
      )}
    </Stack>
  );
}
