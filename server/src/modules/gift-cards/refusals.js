import { msg } from '@curbloop/domain/language';
import { stageOf } from '@curbloop/domain/rewards/gift-cards';

import { fieldError, t } from '#platform';

const USED = ['gift_used', msg('This gift card has already been redeemed')];

const BY_STAGE = {
  unsold: ['gift_inactive', msg("This gift card hasn't been activated yet")],
  active: USED,
  redeemed: USED,
  void: ['gift_void', msg('This gift card is void')],
};

export const unknownCode = () =>
  fieldError(
    'code',
    'unknown_code',
    t("We don't know that gift code. Check it and try again."),
  );

/** Only a card that is sold, and that nobody has claimed, can be redeemed. */
export function requireRedeemable(card) {
  const [code, message] = BY_STAGE[stageOf(card)] ?? [];

  if (code) throw fieldError('code', code, t(message));
}
