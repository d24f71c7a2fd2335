import type { Me } from '@flexshift/contract/auth';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createContext } from 'react';
import type { ScreenDefinition } from './screen';
import { stageScreens, tabsFor, type Tab } from './tabs';

export const TABS = 'Tabs';

/** The screens that one account can open, and their addresses. */
export interface AppMap {
  /** What everything else is stacked on. */
  root: string;
  tabs: Tab[];
  /** Every screen but the tabs. */
  stacked: string[];
  screens: Record<string, ScreenDefinition>;
  links: NonNullable<LinkingOptions<ParamListBase>['config']>;
}

export const AppMapContext = createContext<AppMap | null>(null);

export function mapFor(me: Me | null, all: Record<string, ScreenDefinition>): AppMap {
  const screens = Object.fromEntries(
    Object.entries(all).filter(([, screen]) => opensFor(me, screen)),
  );
  const tabs = me ? tabsFor(me).filter(({ screen }) => screen in screens) : [];
  const tabNames = tabs.map(({ screen }) => screen);
  const stacked = Object.keys(screens).filter(
    (name) => !tabNames.includes(name) && !stageScreens.includes(name),
  );
  const pathsOf = (names: string[]): Record<string, string> =>
    Object.fromEntries(names.map((name) => [name, screens[name]?.path ?? '']));
  const root = me ? TABS : 'Welcome';
  const links = {
    path: 'app',
    initialRouteName: root,
    screens: { ...(me && { [TABS]: { screens: pathsOf(tabNames) } }), ...pathsOf(stacked) },
  } as AppMap['links'];
  return { root, tabs, stacked, screens, links };
}

function opensFor(me: Me | null, { access }: ScreenDefinition): boolean {
  if (access === 'public') return true;
  if (access === 'signedOut') return !me;
  return !!me && access.includes(me.role);
}
