import { groupBy } from '@flexshift/rules/group';
import SearchableMap from 'minisearch/SearchableMap';
import { slipsBetween, soundOf } from './spelling';
import { stemOf } from './words';

/** The known words that a typed word may stand for, each with how well, up to 1. */
export type Readings = Map<string, number>;

const SAME_STEM = 0.8;
const UNFINISHED = 0.8;
const START_OF_ANOTHER = 0.55;
const BEST_TYPO = 0.9;
const WORST_TYPO = 0.64;
const NEARLY_AS_GOOD = 0.12;
const LONGEST_WORD = 24;

/** A longer word can bear more slips and still be itself. */
function typoFit(typed: string, known: string, soundsAlike: boolean): number {
  const slips = slipsBetween(typed, known) * (soundsAlike ? 0.5 : 1);
  return Math.min(BEST_TYPO, 1 - (1.4 * slips) / Math.max(typed.length, known.length));
}

/** Swapping two letters is the commonest typo, but counts as two edits in a fuzzy search. */
function withSwaps(word: string): string[] {
  return Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
}

export class Vocabulary {
  private readonly words = new SearchableMap<true>();
  private readonly byStem: Map<string, string[]>;
  private readonly bySound: Map<string, string[]>;

  /** `compounds` are neighbours run together. Only a longer prefix is taken to begin one. */
  constructor(
    private readonly whole: Set<string>,
    compounds: Iterable<string>,
  ) {
    const all = [...new Set([...whole, ...compounds])];
    for (const word of all) this.words.set(word, true);
    this.byStem = groupBy(all, stemOf);
    this.bySound = groupBy(all, soundOf);
  }

  has(word: string): boolean {
    return this.words.has(word);
  }

  /** A word that is spelt right is not also tried as a typo: `carer` is no `career`. */
  read(typed: string): Readings {
    const isKnown = this.has(typed);
    const readings: Readings = isKnown ? new Map([[typed, 1]]) : this.correct(typed);
    const offer = (word: string, fit: number): unknown =>
      readings.set(word, Math.max(fit, readings.get(word) ?? 0));
    for (const [word, fit] of [[typed, 1] as const, ...readings])
      for (const relative of this.byStem.get(stemOf(word)) ?? []) offer(relative, fit * SAME_STEM);
    for (const word of this.words.atPrefix(typed).keys()) {
      if (
        isKnown
          ? this.whole.has(word) && typed.length > 2
          : this.whole.has(word) || typed.length > 4
      )
        offer(word, isKnown ? START_OF_ANOTHER : UNFINISHED);
    }
    return readings;
  }

  typosOf(typed: string, edits = typed.length < 6 ? 1 : 2): Readings {
    if (typed.length < 3 || typed.length > LONGEST_WORD) return new Map();
    const soundAlikes = this.bySound.get(soundOf(typed)) ?? [];
    const swaps = withSwaps(typed).filter((word) => this.has(word));
    const near = new Set([...this.words.fuzzyGet(typed, edits).keys(), ...swaps, ...soundAlikes]);
    const fits = Array.from(near, (word): [string, number] => [
      word,
      typoFit(typed, word, soundAlikes.includes(word)),
    ]);
    const bar = Math.max(WORST_TYPO, ...fits.map(([, fit]) => fit - NEARLY_AS_GOOD));
    return new Map(fits.filter(([, fit]) => fit >= bar));
  }

  /** Looks further only if it must: at more slips in a long word, then at a slip before its ending. */
  private correct(typed: string): Readings {
    let readings = this.typosOf(typed);
    if (readings.size > 0 || typed.length < 7) return readings;
    readings = this.typosOf(typed, 3);
    return readings.size > 0 ? readings : this.typosOf(stemOf(typed));
  }

  /** The two known words that an unknown one is made of, such as `cleaning` and `job`. */
  split(typed: string): [string, string] | undefined {
    for (let at = typed.length - 3; at >= 3; at--) {
      const [first, second] = [typed.slice(0, at), typed.slice(at)];
      if (this.has(first) && this.has(second)) return [first, second];
    }
    return undefined;
  }
}
