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
