import { photoLink } from '../media/index.js';
import { dripResults } from './drips/results.js';
import { batchesOf } from './postcards/results.js';

export async function presentCampaigns(ctx, campaigns) {
  const resultsOf = await dripResults(ctx, campaigns);
  const batches = await batchesOf(ctx, campaigns);

  return campaigns.map((campaign) => ({
    id: campaign.id,
    companyId: campaign.companyId,
    name: campaign.name,
    kind: campaign.kind,
    trigger: campaign.trigger,
    audienceFilter: campaign.audienceFilter,
    status: campaign.status,
    ...resultsOf(campaign),
    design: campaign.design,
    photoUrl: photoLink(ctx, campaign.design?.photoPath),
    batches: batches.filter(({ campaignId }) => campaignId === campaign.id),
    createdAt: campaign.createdAt,
  }));
}

export const presentCampaign = async (ctx, campaign) =>
  (await presentCampaigns(ctx, [campaign]))[0];

export const presentRun = (run) => ({
  id: run.id,
  companyId: run.companyId,
  campaignId: run.campaignId,
  customerId: run.customerId,
  status: run.status,
  stepIndex: run.stepIndex,
  nextAt: run.nextAt,
  startedAt: run.startedAt,
});
