import { routes } from './routes.js';

export const reportsModule = { name: 'reports', routes };
