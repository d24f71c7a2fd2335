const MAX_REMEMBERED = 10_000;

/** Keeps a pure function's answers. For days and times, which repeat down a list. */
export function remembered<Key, Answer>(answerTo: (key: Key) => Answer): (key: Key) => Answer {
  const answers = new Map<Key, Answer>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) {
      if (answers.size === MAX_REMEMBERED) answers.clear();
      answer = answerTo(key);
      answers.set(key, answer);
    }
    return answer;
  };
}
