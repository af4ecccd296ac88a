/** So that a line never breaks between a number and what it counts. */
export const keepCountsWhole = (text) => text.replace(/(\d) /g, '$1\u00A0');
