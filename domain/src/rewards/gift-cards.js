import { msg } from '../language.js';

export const GIFT_CODE_LENGTH = 12;

export const CARDS_A_SHEET = 10;

const ENDING_LENGTH = 4;

/** A card's status, with the issued ones that await their sale set apart. */
export const GIFT_STAGES = {
  unsold: msg('Not sold yet'),
  issued: msg('Not redeemed'),
  active: msg('In use'),
  redeemed: msg('Spent'),
  void: msg('Void'),
};

export const stageOf = ({ status, activatedAt }) =>
  status === 'issued' && !activatedAt ? 'unsold' : status;

/** Of a claimed card. A refund can bring a spent one back into use. */
export const statusWith = (balanceCents) =>
  balanceCents > 0 ? 'active' : 'redeemed';

/** "7KQM-W3XD-9HTP" */
export const groupCode = (code) => code.match(/.{1,4}/g).join('-');

export const endingOf = (code) => code.slice(-ENDING_LENGTH);

export const maskCode = (code) => endingOf(code).padStart(code.length, '•');

/** The page that a card's link and QR code open. */
export const giftPath = (slug, code) => `/gift/${slug}?code=${code}`;
