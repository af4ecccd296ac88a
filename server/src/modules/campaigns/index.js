export const campaignsModule = { name: 'campaigns' };
