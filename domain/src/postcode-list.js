const LONGEST_RANGE = 200;

const NUMBERS =
  /(\d+)(?:[ \t]*(?:[-\u2010-\u2015]|to|through|thru)[ \t]*(\d+))?/gi;

function postcodesOf(first, second) {
  if (first.length === 9 && !second) return [first.slice(0, 5)];
  if (first.length !== 5) return null;
  if (!second || second.length === 4) return [first];

  const length = second - first + 1;

  if (second.length !== 5 || length < 1 || length > LONGEST_RANGE) return null;

  return Array.from({ length }, (_, step) =>
    String(Number(first) + step).padStart(5, '0'),
  );
}

/**
 * The ZIPs in pasted text, with any separators, town names, ZIP+4s and ranges.
 * `unreadable` has the numbers that are none of these.
 */
export function readPostcodeList(text) {
  const postcodes = new Set();
  const unreadable = [];

  for (const [typed, first, second] of text.matchAll(NUMBERS)) {
    const found = postcodesOf(first, second);

    if (found) found.forEach((postcode) => postcodes.add(postcode));
    else unreadable.push(typed);
  }

  return { postcodes: [...postcodes], unreadable };
}
