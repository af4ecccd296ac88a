import { dripRoutes } from './drips/routes.js';
import { sendDueSteps, wakeDueDrips } from './drips/sending.js';
import { triggerListeners } from './drips/triggers.js';
import { CampaignRun, Recipient } from './models.js';
import { postcardRoutes } from './postcards/routes.js';
import { campaignRoutes } from './routes.js';

async function forgetCustomer(ctx, { customer }) {
  for (const table of [CampaignRun, Recipient]) {
    await table.of(ctx).destroy({ where: { customerId: customer.id } });
  }
}

export const campaignsModule = {
  name: 'campaigns',
  routes: [...campaignRoutes, ...dripRoutes, ...postcardRoutes],
  listeners: { ...triggerListeners, 'customer.erased': forgetCustomer },
  jobs: { 'send-drip-steps': { handle: sendDueSteps, concurrency: 2 } },
  sweeps: [wakeDueDrips],
};
