export const dispatchModule = { name: 'dispatch' };
