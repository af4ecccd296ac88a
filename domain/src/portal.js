/**
 * An unpaid invoice needs a name to collect from, so it holds up deleting the
 * account. A remainder too small for any card to pay does not.
 */
export const mustPayBeforeLeaving = ({ owedCents, minChargeCents = 0 }) =>
  owedCents > 0 && owedCents >= minChargeCents;
