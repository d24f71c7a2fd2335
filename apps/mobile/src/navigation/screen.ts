import type { AccountRole } from '@flexshift/contract/core/route';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui';

export const menuGroups = ['Work', 'Pay', 'Manage', 'Reports', 'Account'] as const;

export interface MenuEntry {
  group: (typeof menuGroups)[number];
  title: string;
  description: string;
  icon: IconName;
  /** Everyone with access to the screen, by default. */
  roles?: readonly AccountRole[];
}

export interface ScreenDefinition<Params = never> {
  /** Under /app/. Each `:name` is a prop of the screen, and its other props go in the query. */
  path: string;
  access: 'public' | 'signedOut' | readonly AccountRole[];
  /** Loaded when first needed, so that nobody downloads another audience's screens. */
  load: () => Promise<{ default: (params: Params) => ReactNode }>;
  /** A row on the More tab. */
  more?: MenuEntry;
}

/** A screen's params are its component's props, which must be strings. */
export function screen<Params = object>(
  definition: ScreenDefinition<Params>,
): ScreenDefinition<Params> {
  return definition;
}
