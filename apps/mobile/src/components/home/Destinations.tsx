import type { ReactNode } from 'react';
import { Menu, MenuRow } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { menuGroups, type MenuEntry } from '@/navigation/screen';
import { useAppMap, useNav } from '@/navigation/useNav';

/** A row for each of this account's screens that has a menu entry, under its group. */
export function Destinations({
  groups = menuGroups,
}: {
  groups?: readonly MenuEntry['group'][];
}): ReactNode {
  const { role, workerStatus, providerStatus } = useMe();
  const { stacked, screens } = useAppMap();
  const nav = useNav();
  const isNew = role === 'seeker' ? !workerStatus : role === 'provider' && !providerStatus;
  const entries = stacked.flatMap((name) => {
    const { more, path } = screens[name] ?? {};
    return more && (more.roles?.includes(role) ?? true) ? [{ ...more, path }] : [];
  });

  return groups.map((group) => {
    const rows = entries.filter((entry) => entry.group === group);
    if (rows.length === 0 || (isNew && group !== 'Account')) return null;
    return (
      <Menu key={group} title={group}>
        {rows.map(({ title, description, icon, path }) => (
          <MenuRow
            key={path}
            {...{ title, description, icon }}
            onPress={() => nav.openLink(`/${path}`)}
          />
        ))}
      </Menu>
    );
  });
}
