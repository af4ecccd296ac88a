export const messagingModule = { name: 'messaging' };
