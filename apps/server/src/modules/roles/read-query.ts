import { localities } from '#modules/postcodes/districts';
import type { Readings, Vocabulary } from './vocabulary';
import { FILLER, wordsOf } from './words';

export interface QueryWord {
  typed: string;
  readings: Readings;
  /** It helps a name that has it, such as `night porter`, and counts against none. */
  isFiller: boolean;
}

const CLOSE = 0.77;
const PLACE_WORDS = new Set(localities.map((name) => wordsOf(name).join('')));

export function bestOf(readings: Readings): [word: string, fit: number] {
  return [...readings].reduce((best, next) => (next[1] > best[1] ? next : best), ['', 0]);
}

/** A word on its own may be unfinished, so it is not taken for a place, or for filler gone wrong. */
function readWord(vocabulary: Vocabulary, typed: string, isAlone: boolean): QueryWord[] {
  const isKnown = vocabulary.has(typed);
  if (!isAlone && (FILLER.has(typed) || (!isKnown && PLACE_WORDS.has(typed))))
    return [{ typed, readings: new Map([[typed, 1]]), isFiller: true }];
  const readings = vocabulary.read(typed);
  const [word, fit] = bestOf(readings);
  const parts = fit < CLOSE && vocabulary.split(typed);
  if (parts) return parts.flatMap((part) => readWord(vocabulary, part, false));
  return [{ typed, readings, isFiller: !isAlone && FILLER.has(word) }];
}

/** What each word of some text may mean. Neighbours are tried run together too, as in `ware house`. */
export function readQuery(vocabulary: Vocabulary, text: string): QueryWord[] {
  const typed = wordsOf(text);
  const isAlone = typed.length === 1 && !FILLER.has(typed[0]!);
  const words = typed.flatMap((word) => readWord(vocabulary, word, isAlone));
  for (const [at, second] of words.slice(1).entries()) {
    const pair = [words[at]!, second];
    const joined = words[at]!.typed + second.typed;
    const areKnown = pair.every((word) => vocabulary.has(word.typed));
    const readings = vocabulary.has(joined)
      ? [[joined, 1] as const]
      : areKnown
        ? []
        : vocabulary.typosOf(joined);
    for (const [compound, fit] of readings) {
      if (fit < CLOSE) continue;
      for (const word of pair)
        word.readings.set(compound, Math.max(fit, word.readings.get(compound) ?? 0));
    }
  }
  return words;
}
