import { identifySteps } from '@curbloop/domain/campaigns/drips';
import { startingDesign } from '@curbloop/domain/campaigns/postcards';
import { v7 as newId } from 'uuid';

import { conflict, currentLanguage, fieldError, t } from '#platform';

import { releaseReplacedPhoto, requirePhotos } from '../media/index.js';
import { checkStep, requireFilterRecords } from './checks.js';
import { followSteps, startRuns, stopRuns } from './drips/runs.js';
import { Campaign } from './models.js';

const isLiveDrip = ({ kind, status }) => kind === 'drip' && status === 'active';

async function checkInput(ctx, { steps = [], audienceFilter, design }) {
  steps.forEach((step, index) => checkStep(step, `steps.${index}.`));

  await requireFilterRecords(ctx, audienceFilter);
  await requirePhotos(ctx, [design?.photoPath]);
}

function requireSteps(campaign) {
  if (isLiveDrip(campaign) && campaign.steps.length === 0) {
    throw fieldError(
      'steps',
      'no_steps',
      t('A running campaign needs at least one step'),
    );
  }
}

/** The other triggers reach only those who set them off from now on. */
async function start(ctx, campaign) {
  if (campaign.trigger === 'manual') await startRuns(ctx, campaign);
}

export async function createCampaign(ctx, input) {
  await checkInput(ctx, input);
  requireSteps(input);

  const design =
    input.design ?? startingDesign('spotlight', t, currentLanguage());
  const campaign = await Campaign.of(ctx).create({
    ...input,
    steps: identifySteps(input.steps, [], newId),
    design: input.kind === 'postcard' ? design : null,
  });

  if (isLiveDrip(campaign)) await start(ctx, campaign);

  await ctx.changed(['campaigns']);

  return campaign;
}

export async function changeCampaign(ctx, campaign, changes) {
  const wasLive = isLiveDrip(campaign);
  const { steps, trigger, design } = campaign;

  if (wasLive && changes.trigger && changes.trigger !== trigger) {
    throw conflict('running', t('Stop the campaign to change what starts it'));
  }

  await checkInput(ctx, changes);
  await campaign.update({
    ...changes,
    steps: identifySteps(changes.steps ?? steps, steps, newId),
  });
  requireSteps(campaign);

  await releaseReplacedPhoto(
    ctx,
    design?.photoPath,
    campaign.design?.photoPath,
  );

  const isLive = isLiveDrip(campaign);

  if (isLive && !wasLive) await start(ctx, campaign);
  else if (wasLive && !isLive) await stopRuns(ctx, campaign);
  else if (isLive && changes.steps) await followSteps(ctx, campaign, steps);

  await ctx.changed(['campaigns']);

  return campaign;
}

export async function deleteCampaign(ctx, campaign) {
  if (isLiveDrip(campaign)) {
    throw conflict('running', t('Stop the campaign before deleting it'));
  }

  await campaign.destroy();
  await releaseReplacedPhoto(ctx, campaign.design?.photoPath, null);
  await ctx.changed(['campaigns']);
}
