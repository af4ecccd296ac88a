export const customersModule = { name: 'customers' };
