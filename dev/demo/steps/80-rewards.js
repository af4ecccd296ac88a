import { writeGiftCards } from '../past-gift-cards.js';
import { rewardPastReferrals, writeReferrals } from '../past-referrals.js';

export const catchUp = rewardPastReferrals;

export async function garnish(demo) {
  await writeGiftCards(demo);
  await writeReferrals(demo);
  await rewardPastReferrals(demo);
}
