export const supportModule = { name: 'support' };
