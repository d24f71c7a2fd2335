import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { Pages } from './pager';

type SavedQuery = PersistedClient['clientState']['queries'][number];

const MAX_QUERIES = 80;
const MAX_PAGES = 5;
/** Android cannot read back an entry of over 2 MB, and a character can take three bytes. */
const MAX_CHARACTERS = 650_000;
/** A tap starts a fetch, and so a save, which must not hold up the tap's answer. */
const WAIT_MS = 150;

/** As many queries as the device can hold: those in use, such as the schedule, and then the newest. */
export async function serializeNewest(
  saved: PersistedClient,
  isInUse: (query: SavedQuery) => boolean,
): Promise<string> {
  await new Promise((resolve) => setTimeout(resolve, WAIT_MS));
  const mostWantedFirst = [...saved.clientState.queries].sort(
    (a, b) =>
      Number(isInUse(b)) - Number(isInUse(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = MAX_CHARACTERS;
  const queries = mostWantedFirst
    .slice(0, MAX_QUERIES)
    .map(shortened)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

function shortened(query: SavedQuery): SavedQuery {
  let { data } = query.state;
  if (query.queryKey.at(-1) === 'pages') {
    const { pages, pageParams } = data as Pages;
    data = { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) };
  }
  return { ...query, state: { ...query.state, data, status: 'success', error: null } };
}
