import { conflict, forbidden, t } from '#platform';

export function requirePriceSetter({ actor }) {
  if (actor.role !== 'owner') {
    throw forbidden(t('Only the owner can set a price'));
  }
}

/** Nobody is put on a price that they have not seen. */
export function requireQuotedPrice(quotedCents, cents) {
  if (quotedCents !== cents) {
    throw conflict(
      'price_changed',
      t('The price has just changed. Check the new one and try again.'),
    );
  }
}
