import { groupBy } from '@flexshift/rules/group';
import { sumOf } from '@flexshift/rules/money';
import { OTHER_WORK } from './other-work';
import { bestOf, readQuery, type QueryWord } from './read-query';
import { Vocabulary } from './vocabulary';
import { FILLER, wordsOf } from './words';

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

interface Name<Role> {
  /** Null for work that no role covers. */
  role: Role | null;
  text: string;
  words: string[];
  /** A role's own name counts for more than an everyday one, and its sector for less. */
  standing: number;
}

/** Where a word, or two run together, stands in a name. `positions` has a bit for each word. */
interface Use<Role> {
  name: Name<Role>;
  positions: number;
}

/** How well a name holds each word of the query, and which of its own words do that. */
interface Hit {
  fits: number[];
  positions: number;
}

const FILLER_WEIGHT = 0.3;
const UNKNOWN_WEIGHT = 2;
const SURELY_OTHER_WORK = 0.85;
const LEAST_CLOSENESS = 0.15;

function namesOf<Role extends MatchableRole>(roles: readonly Role[]): Name<Role>[] {
  const name = (role: Role | null, text: string, standing = 1): Name<Role> => ({
    ...{ role, text, standing },
    words: wordsOf(text),
  });
  return [
    ...roles.flatMap((role) => [
      name(role, role.name, 1.1),
      ...role.everydayNames.map((text) => name(role, text)),
      name(role, role.sector, 0.85),
    ]),
    ...OTHER_WORK.map((text) => name(null, text, 0.99)),
  ];
}

class RoleIndex<Role extends MatchableRole> {
  private readonly uses = new Map<string, Use<Role>[]>();
  /** A word that few roles use says more. */
  private readonly weights = new Map<string, number>();
  private readonly vocabulary: Vocabulary;

  constructor(roles: readonly Role[]) {
    const names = namesOf(roles);
    for (const name of names) {
      for (const [at, word] of name.words.entries()) {
        this.addUse(word, { name, positions: 1 << at });
        if (at > 0) this.addUse(name.words[at - 1] + word, { name, positions: 3 << (at - 1) });
      }
    }
    for (const [word, uses] of this.uses) {
      const users = new Set(uses.map(({ name }) => name.role)).size;
      this.weights.set(word, FILLER.has(word) ? FILLER_WEIGHT : Math.log(1 + roles.length / users));
    }
    const whole = new Set([...names.flatMap((name) => name.words), ...FILLER]);
    this.vocabulary = new Vocabulary(whole, this.uses.keys());
  }

  match(text: string): RoleMatch<Role>[] {
    const words = readQuery(this.vocabulary, text);
    const weights = words.map((word) => this.weightOf(word));
    const total = sumOf(weights, (weight) => weight);
    const shareOf = (fits: number[]): number =>
      fits.reduce((sum, fit, at) => sum + fit * weights[at]!, 0) / total;

    const scored = Array.from(this.hitsOf(words), ([name, { fits, positions }]) => ({
      name,
      fits,
      score: this.scoreOf(name, positions, shareOf(fits)),
    })).sort((a, b) => b.score - a.score);
    if (scored[0]?.name.role === null && scored[0].score > SURELY_OTHER_WORK) return [];

    const matches: RoleMatch<Role>[] = [];
    for (const [role, names] of groupBy(scored, ({ name }) => name.role)) {
      if (!role) continue;
      const [best] = names;
      // A role gains where its names cover the text between them, and a little where many fit.
      const covered = shareOf(
        words.map((_, at) => Math.max(...names.map(({ fits }) => fits[at]!))),
      );
      const breadth = Math.log1p(sumOf(names, ({ score }) => score));
      const closeness = 0.75 * best.score + 0.25 * covered + 0.03 * breadth;
      if (closeness >= LEAST_CLOSENESS)
        matches.push({ role, matchedName: best.name.text, closeness });
    }
    return matches.sort((a, b) => b.closeness - a.closeness);
  }

  private addUse(word: string, use: Use<Role>): void {
    const uses = this.uses.get(word);
    if (uses) uses.push(use);
    else this.uses.set(word, [use]);
  }

  private weightOf({ readings, isFiller }: QueryWord): number {
    if (isFiller) return FILLER_WEIGHT;
    if (readings.size === 0) return UNKNOWN_WEIGHT;
    return this.weights.get(bestOf(readings)[0]) ?? FILLER_WEIGHT;
  }

  private hitsOf(words: QueryWord[]): Map<Name<Role>, Hit> {
    const hits = new Map<Name<Role>, Hit>();
    const fillerLast = [...words.entries()].sort(([, a], [, b]) => +a.isFiller - +b.isFiller);
    for (const [at, { readings, isFiller }] of fillerLast) {
      for (const [word, fit] of readings) {
        for (const { name, positions } of this.uses.get(word) ?? []) {
          if (isFiller && !hits.has(name) && FILLER.has(word)) continue;
          const hit = hits.get(name) ?? { fits: words.map(() => 0), positions: 0 };
          hit.fits[at] = Math.max(hit.fits[at]!, fit);
          hit.positions |= positions;
          hits.set(name, hit);
        }
      }
    }
    return hits;
  }

  /** A name's share of the query, less something for its own words that were not asked for. */
  private scoreOf({ words, standing }: Name<Role>, positions: number, share: number): number {
    const weightOf = (word: string): number => this.weights.get(word)!;
    const asked = words.filter((_, at) => positions & (1 << at));
    const used = sumOf(asked, weightOf) / sumOf(words, weightOf);
    // `nurse` means a dental nurse, but `letter` hardly means a letter sorter, nor a doubtful typo either.
    const hasLastWord = positions >> (words.length - 1) > 0;
    const leeway = Math.min(1, share / 0.82) ** 5 * (hasLastWord ? 0.75 : 0.45);
    return share * (leeway + (1 - leeway) * used) * standing;
  }
}

/** Finds roles from what people type: everyday names, abbreviations, plurals, prefixes, typos. */
export function createRoleMatcher<Role extends MatchableRole>(
  roles: readonly Role[],
): RoleMatcher<Role> {
  // Most who load a catalogue never search it by text.
  let index: RoleIndex<Role> | undefined;
  return (text) => (index ??= new RoleIndex(roles)).match(text);
}

/** The matches that a search should cover: the best one and those nearly as good. */
export function meantAmong<Role>(matches: RoleMatch<Role>[]): RoleMatch<Role>[] {
  const bar = Math.max(0.4, (matches[0]?.closeness ?? 0) * 0.78);
  return matches.filter(({ closeness }) => closeness >= bar);
}
