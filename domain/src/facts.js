/** Short facts in a row, leaving out those that don't apply. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');
