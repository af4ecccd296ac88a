/** What printed pages share. Lengths are in points, 72 to the inch. */
export const LETTER = { width: 612, height: 792 };

/** Deals items out to sheets or files that each hold `size` of them. */
export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** A link as someone would type it from paper, with no scheme or query. */
export const typableLink = (url) => url.replace(/^https?:\/\/|\?.*/g, '');
