export const scheduleModule = { name: 'schedule' };
