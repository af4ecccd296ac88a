export const portalModule = { name: 'portal' };
