import MiniSearch, { type SearchResult } from 'minisearch';

export interface MatchableRole {
  id: string;
  name: string;
  sector: string;
  everydayNames: readonly string[];
}

export interface RoleMatch<Role> {
  role: Role;
  /** The role's name, everyday name or sector that fitted the text best. */
  matchedName: string;
  /** From 0 to about 1: how much of the text the role accounts for, and how closely. */
  closeness: number;
}

export type RoleMatcher<Role> = (text: string) => RoleMatch<Role>[];

/** Words that people add to a search without changing what they mean. */
const FILLER = new Set(
  `a an and any as at for i in looking me near need of on or the to want with
   job role shift vacancy vacancie position work staff member general agency casual local seasonal
   full part time fulltime parttime temp temporary day night evening morning weekend`.split(/\s+/),
);
const MAX_WORDS = 8;

function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’.&+]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => word.replace(/men$/, 'man').replace(/(?<=..[^s])s$/, ''))
    .filter((word) => word !== '' && !FILLER.has(word));
}

/** Adds each pair of neighbours run together, so that `fork lift` and `forklift` meet. */
function withJoinedPairs(words: string[]): string[] {
  return [...words, ...words.slice(1).map((word, index) => words[index] + word)];
}

/** Swapping two letters is the commonest typo, but costs two edits in the index's fuzzy search. */
function withSwaps(word: string): string[] {
  return Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
}

/** Finds roles from what people type: everyday names, abbreviations, plurals, prefixes, typos. */
export function createRoleMatcher<Role extends MatchableRole>(
  roles: readonly Role[],
): RoleMatcher<Role> {
  const names = roles.flatMap((role) =>
    [role.name, ...role.everydayNames, role.sector].map((name, position, all) => ({
      role,
      name,
      wordCount: wordsOf(name).length,
      weight: position === 0 ? 1.05 : position === all.length - 1 ? 0.6 : 1,
    })),
  );
  const index = new MiniSearch({
    fields: ['name'],
    tokenize: (name) => withJoinedPairs(wordsOf(name)),
    searchOptions: { tokenize: (word) => [word] },
  });
  index.addAll(names.map(({ name }, id) => ({ id, name })));

  /** How well each name holds the word, by the name's position in `names`. */
  function fitsOf(word: string, joined: string[]): Map<number, number> {
    const exact = index.search({ queries: [word, ...joined] });
    const stem = word.replace(/(?<=.{4})(ing|er|or|ist|ion|ed)$/, '');
    // A word that is spelt right is not also tried as a typo: `carer` is no `career`.
    const mayBeTypo = exact.length === 0 && word.length >= 4;
    const tiers: [fit: number, results: SearchResult[]][] = [
      [0.5, mayBeTypo ? index.search(word, { fuzzy: word.length < 7 ? 1 : 2 }) : []],
      [0.6, index.search(stem, { prefix: true })],
      [0.75, mayBeTypo ? index.search(word, { fuzzy: 1 }) : []],
      [0.75, mayBeTypo ? index.search({ queries: withSwaps(word) }) : []],
      [exact.length > 0 ? 0.6 : 0.8, index.search(word, { prefix: true })],
      [1, exact],
    ];
    return new Map(tiers.flatMap(([fit, results]) => results.map(({ id }) => [id, fit])));
  }

  return (text) => {
    const words = wordsOf(text).slice(0, MAX_WORDS);
    const terms = words.map((word, at) => {
      const joined = [words[at - 1]?.concat(word), words[at + 1]?.replace(/^/, word)];
      const fits = fitsOf(
        word,
        joined.filter((pair) => pair !== undefined),
      );
      const roleCount = new Set(Array.from(fits.keys(), (id) => names[id]?.role)).size;
      // A word that few roles use says more. One that none uses still counts a little against all.
      return { fits, weight: roleCount === 0 ? 1 : Math.log(1 + roles.length / roleCount) };
    });
    const totalWeight = terms.reduce((total, { weight }) => total + weight, 0);

    const idsByRole = new Map<Role, number[]>();
    for (const id of new Set(terms.flatMap(({ fits }) => [...fits.keys()]))) {
      const { role } = names[id]!;
      idsByRole.set(role, [...(idsByRole.get(role) ?? []), id]);
    }
    const shareOf = (ids: number[]): number =>
      terms.reduce(
        (total, { fits, weight }) =>
          total + weight * Math.max(...ids.map((id) => fits.get(id) ?? 0)),
        0,
      ) / totalWeight;

    return Array.from(idsByRole, ([role, ids]) => {
      const scored = ids.map((id) => {
        const { name, wordCount, weight } = names[id]!;
        const used = Math.min(1, terms.filter(({ fits }) => fits.has(id)).length / wordCount);
        return { name, score: shareOf([id]) * (0.7 + 0.3 * used) * weight };
      });
      const best = scored.reduce((a, b) => (b.score > a.score ? b : a));
      return {
        role,
        matchedName: best.name,
        closeness: (best.score + shareOf(ids)) / 2 + 0.002 * ids.length,
      };
    }).sort((a, b) => b.closeness - a.closeness);
  };
}

/** The matches that a search should cover: the best one and those nearly as good. */
export function meantAmong<Role>(matches: RoleMatch<Role>[]): RoleMatch<Role>[] {
  const bar = Math.max(0.3, (matches[0]?.closeness ?? 0) * 0.76);
  return matches.filter(({ closeness }) => closeness >= bar);
}
