const TITLES = /^((mr|mrs|ms|mx|miss|dr|rev)\.?\s+((and|&)\s+)?)+(?=\S)/i;
const LAST_NAME_FIRST = /^\S+,\s*(?!(jr|sr|inc|llc|ltd)\b)(?=\S)/i;

/** What to greet someone by. Exports write "Mrs. Ann Lee" and "Lee, Ann". */
export function greetingName(name) {
  const words = name
    .replace(LAST_NAME_FIRST, '')
    .replace(TITLES, '')
    .split(/\s+/);
  const isSurnameOnly = words.length === 1 && TITLES.test(name);

  return isSurnameOnly ? name : words[0].replace(/,$/, '');
}

/** "Sam R.", which is all that one customer is told of another. */
export function shortName(name) {
  const typed = name.trim();
  const surname = LAST_NAME_FIRST.exec(typed)?.[0] ?? '';
  const inOrder = `${typed.slice(surname.length)} ${surname}`.trim();
  const untitled = inOrder.replace(TITLES, '').split(/\s+/);

  // With no first name, the title has to stay: "Mrs. L."
  const [first, ...others] =
    untitled.length > 1 ? untitled : inOrder.split(/\s+/);
  const initial = /\p{L}/u.exec(others.at(-1) ?? '');

  return initial ? `${first} ${initial[0]}.` : first;
}
