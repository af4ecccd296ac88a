/** A one-time clean with no visit to come stays on record until a plan follows. */
export const isSpent = ({ frequency, nextVisit }) =>
  frequency === 'one_time' && !nextVisit;
