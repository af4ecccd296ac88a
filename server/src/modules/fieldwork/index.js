export const fieldworkModule = { name: 'fieldwork' };
