export const reportsModule = { name: 'reports' };
