export const giftCardsModule = { name: 'gift-cards' };
