export const billingModule = { name: 'billing' };
