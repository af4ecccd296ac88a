import { followLedger, forgetRecipient } from './claim.js';
import { followEmails } from './email.js';
import { batchRoutes } from './routes/batches.js';
import { bookRoutes } from './routes/books.js';
import { cardRoutes } from './routes/cards.js';
import { redeemRoutes } from './routes/redeem.js';

export { claimGiftCard, lookUpGiftCard } from './claim.js';

export const giftCardsModule = {
  name: 'gift-cards',
  routes: [...cardRoutes, ...batchRoutes, ...redeemRoutes, ...bookRoutes],
  listeners: {
    'gift_money.changed': followLedger,
    'deliveries.settled': followEmails,
    'customer.erased': forgetRecipient,
  },
};
