export const routingModule = { name: 'routing' };
