import { remembered } from '@flexshift/rules/remembered';

const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const VOWELS = 'aeiouy';

/** Pairs of keys that touch. Each row sits half a key to the right of the one above. */
const NEIGHBOURS = new Set(
  KEYBOARD.flatMap((keys, row) =>
    [...keys].flatMap((key, at) =>
      [keys[at + 1], KEYBOARD[row + 1]?.[at - 1], KEYBOARD[row + 1]?.[at]].flatMap((other) =>
        other ? [key + other, other + key] : [],
      ),
    ),
  ),
);

// What each slip costs, against 1 for any wrong letter. The likelier, the cheaper.
const DOUBLING = 0.4;
const LIKELY_SLIP = 0.6;
const OMISSION = 0.7;
const WRONG_START = 0.3;

function replacing(typed: string, meant: string): number {
  if (typed === meant) return 0;
  const areAlike =
    NEIGHBOURS.has(typed + meant) || (VOWELS.includes(typed) && VOWELS.includes(meant));
  return areAlike ? LIKELY_SLIP : 1;
}

function adding(typed: string, at: number): number {
  const [before, letter, after] = [typed.charAt(at - 1), typed.charAt(at), typed.charAt(at + 1)];
  if (letter === before) return DOUBLING;
  const isStray = NEIGHBOURS.has(letter + before) || NEIGHBOURS.has(letter + after);
  return isStray || VOWELS.includes(letter) ? OMISSION : 1;
}

/** An edit distance that knows the keyboard, doubled letters and swapped ones. */
export function slipsBetween(typed: string, meant: string): number {
  const omitting = Array.from(meant, (letter, at) =>
    letter === meant[at - 1] ? DOUBLING : OMISSION,
  );
  let above = [0];
  for (const cost of omitting) above.push(above.at(-1)! + cost);
  let twoAbove = above;
  for (let i = 0; i < typed.length; i++) {
    const added = adding(typed, i);
    const row = [above[0]! + added];
    for (let j = 0; j < omitting.length; j++) {
      const isSwap = i > 0 && j > 0 && typed[i] === meant[j - 1] && typed[i - 1] === meant[j];
      row.push(
        Math.min(
          above[j]! + replacing(typed[i]!, meant[j]!),
          above[j + 1]! + added,
          row[j]! + omitting[j]!,
          isSwap ? twoAbove[j - 1]! + LIKELY_SLIP : Infinity,
        ),
      );
    }
    [twoAbove, above] = [above, row];
  }
  return above.at(-1)! + (typed[0] === meant[0] ? 0 : WRONG_START);
}

const SOUNDS: [spelling: RegExp, sound: string][] = [
  [/^kn/, 'n'],
  [/wr/g, 'r'],
  [/wh/g, 'w'],
  [/ph/g, 'f'],
  [/igh|y(?![aeiou])/g, 'i'],
  [/mb(?=e|i|$)/g, 'm'],
  [/sch/g, 'sk'],
  [/(?:t|c|ss?)i(?=[oa]n)|t?ch|sh/g, 'X'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu/g, 'kw'],
  [/x/g, 'ks'],
  [/c|q/g, 'k'],
  [/d?g(?=[eiy])/g, 'j'],
  [/(?<=[^aeiou])le$/, 'al'],
  [/(?<=.)e$/, ''],
  [/ing$/, 'in'],
  // Most British accents do not sound an r after a vowel.
  [/([aeiou])[aeiou]*(?:[rwh](?![aeiou]))?/g, '$1'],
  // After the first syllable, any vowel may be spelt as another.
  [/(?<=[aeiou].*)[aeiou]/g, 'a'],
  [/(.)\1+/g, '$1'],
];

/** The same for spellings that are said alike, such as `shef` and `chef`. */
export const soundOf = remembered((word: string): string =>
  SOUNDS.reduce((sound, [spelling, said]) => sound.replace(spelling, said), word),
);
