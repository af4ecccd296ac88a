const MAX_REMEMBERED = 50_000;

/** A file repeats its streets and dates, so each is worked out once. */
export function remembering(work) {
  const answers = new Map();

  return (key, ...rest) => {
    if (answers.size > MAX_REMEMBERED) answers.clear();
    if (!answers.has(key)) answers.set(key, work(key, ...rest));

    return answers.get(key);
  };
}
