const MAX_REMEMBERED = 2000;

/** Keeps a pure function's answers. For days and times, which repeat down a list. */
export function remembered<Key>(textOf: (key: Key) => string): (key: Key) => string {
  const answers = new Map<Key, string>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) {
      if (answers.size === MAX_REMEMBERED) answers.clear();
      answer = textOf(key);
      answers.set(key, answer);
    }
    return answer;
  };
}
