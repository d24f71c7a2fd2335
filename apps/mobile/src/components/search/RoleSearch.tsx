import { roleRoutes } from '@flexshift/contract/roles';
import type { SearchCriteria } from '@flexshift/contract/search';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SearchBox } from '@/components/form';
import { Chip, ChipScroller, Row, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useToday } from '@/hooks/useNow';
import { filtersOf } from './criteria';
import { typedFilters } from './typed-filters';

const MAX_SUGGESTIONS = 6;

/** A search's role is a catalogue id, shown by its name, or else text, shown as it was typed. */
export function useRoleText(role = ''): string {
  const roles = useApiQuery(roleRoutes.list, {}, { enabled: role !== '' }).data?.items;
  return roles?.find(({ id }) => id === role)?.name ?? role;
}

interface RoleSearchProps {
  role: string | undefined;
  onChange: (role: string) => void;
  /** Takes the filters that were typed, with what is left of the text as their role. */
  onFilter: (filters: SearchCriteria) => void;
  /** Sits beside the box. */
  end: ReactNode;
}

/** Searches while the seeker types, and suggests roles and filters to narrow it to. */
export function RoleSearch({ role = '', onChange, onFilter, end }: RoleSearchProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const roleText = useRoleText(role);
  const q = useDebounced(typed?.trim(), 250);
  const suggested = useApiQuery(
    roleRoutes.list,
    { q },
    { enabled: !!q, keepPrevious: true, isPrivate: true },
  );

  const today = useToday();
  const filters = q ? typedFilters(q, today) : null;
  const roles = suggested.data?.items.slice(0, MAX_SUGGESTIONS) ?? [];

  const search = useEffectEvent(onChange);
  useEffect(() => {
    if (q !== undefined) search(q);
  }, [q]);

  // A link or a suggestion has changed the role, which replaces what was typed.
  const dropTyping = useEffectEvent(() => role !== q && setTyped(null));
  useEffect(() => void dropTyping(), [role]);

  function stopTyping(): void {
    Keyboard.dismiss();
    setTyped(null);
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
      {!!typed && !!q && (filters || roles.length > 0) && (
        <ChipScroller>
          {filters && (
            <Chip
              icon="sliders"
              label={`Filter: ${filtersOf(filters)
                .map(({ label }) => label)
                .join(', ')}`}
              onPress={() => {
                stopTyping();
                onFilter(filters);
              }}
            />
          )}
          {roles.map(({ id, name }) => (
            <Chip
              key={id}
              icon="search"
              label={name}
              onPress={() => {
                stopTyping();
                onChange(id);
              }}
            />
          ))}
        </ChipScroller>
      )}
    </Stack>
  );
}
