export const notificationsModule = { name: 'notifications' };
