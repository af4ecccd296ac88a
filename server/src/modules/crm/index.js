export const crmModule = { name: 'crm' };
