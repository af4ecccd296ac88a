const WORD_CHARACTER = /[\p{L}\p{N}]/u;

const isInWord = (character = '') => WORD_CHARACTER.test(character);

const fold = (text) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const firstNameOf = ({ name }) => name.split(/\s+/)[0];

/** The longest full or first name at `from`, with everyone who goes by it. */
function nameAt(text, from, people) {
  const matches = people.flatMap((person) =>
    [person.name, firstNameOf(person)]
      .filter(
        (name) =>
          fold(text.slice(from, from + name.length)) === fold(name) &&
          !isInWord(text[from + name.length]),
      )
      .map(({ length }) => ({ length, userId: person.userId })),
  );
  const length = Math.max(0, ...matches.map((match) => match.length));

  return {
    length,
    userIds: matches
      .filter((match) => match.length === length)
      .map(({ userId }) => userId),
  };
}

/** Cuts text into `{text}` parts. Those that are an @mention have `userIds`. */
export function splitMentions(text, people) {
  const parts = [];
  let taken = 0;

  for (const { index } of text.matchAll(/@/g)) {
    if (index < taken || isInWord(text[index - 1])) continue;

    const { length, userIds } = nameAt(text, index + 1, people);

    if (length === 0) continue;

    parts.push({ text: text.slice(taken, index) });
    taken = index + 1 + length;
    parts.push({ text: text.slice(index, taken), userIds });
  }

  return [...parts, { text: text.slice(taken) }].filter((part) => part.text);
}

export const mentionedIn = (text, people) => [
  ...new Set(splitMentions(text, people).flatMap((part) => part.userIds ?? [])),
];

const BEING_TYPED = /(^|\s)@([^\s@]{0,30})$/;

/** The people whom an unfinished mention at the end of the text could mean. */
export function suggestMentions(text, people) {
  const typed = BEING_TYPED.exec(text)?.[2];

  if (typed === undefined) return [];

  return people.filter(({ name }) =>
    name.split(/\s+/).some((word) => fold(word).startsWith(fold(typed))),
  );
}

export const completeMention = (text, { name }) =>
  text.replace(BEING_TYPED, (_typed, space) => `${space}@${name} `);
