const MAX_WORDS = 12;
const NUMBERS = new Map([
  ['one', '1'],
  ['two', '2'],
]);

/** Lower case, without accents, punctuation or plurals. `HGV1` is two words. */
export function wordsOf(text: string): string[] {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’.&+]/gu, '')
    .match(/\p{L}+|\p{N}+/gu);
  return (words ?? []).slice(0, MAX_WORDS).map((word) => NUMBERS.get(word) ?? singularOf(word));
}

function singularOf(word: string): string {
  return word
    .replace(/men$/, 'man')
    .replace(/(?<=...)ies$/, 'y')
    .replace(/(?<=ss|[cs]h|x)es$|(?<=..[^s])s$/, '');
}

/** What `drive`, `driver` and `driving` have in common. */
export function stemOf(word: string): string {
  return word
    .replace(/(?<=....)(ing|er|or|ed|ist|ion|ive|ant|ance|ment|man|woman|person|e)$/, '')
    .replace(/(.)\1$/, '$1');
}

/** Words that people add to a search, and that say when, where or on what terms, but not what. */
export const FILLER = new Set(
  `a an and any anything around as at by do find for from get hiring i im in is looking me my
    near nearby need needed of on or please required some the to urgent urgently want wanted with
    job role shift vacancy position work working career opportunity employment recruitment
    staff member team person general agency casual local seasonal summer winter student
    full part time fulltime parttime ft pt temp temporary permanent perm ongoing flexible flexi
    day night evening morning afternoon early late overnight weekend weekday week today tonight tomorrow
    monday tuesday wednesday thursday friday saturday sunday
    immediate start now asap no experience experienced hour hourly weekly pay paid uk`
    .split(/\s+/)
    .map(singularOf),
);
