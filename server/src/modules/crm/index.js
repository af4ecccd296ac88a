import { crmRoutes } from './routes.js';

export const crmModule = { name: 'crm', routes: crmRoutes };
