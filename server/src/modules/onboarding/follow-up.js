/** What the office records while it chases a new customer. */
import { addDays } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { ITEMS } from '@curbloop/domain/onboarding/checklist';

import { fieldError, t } from '#platform';

import { recordActivity } from '../customers/index.js';
import { announce, lockOnboarding, reviewCompletion } from './records.js';

const LONGEST_SNOOZE_DAYS = 90;

const signed = (ctx, text) => ({ text, by: ctx.actor.name, at: ctx.now() });

/** With no reason, it takes a waiver back. */
export async function setWaiver(ctx, customerId, item, reason) {
  const onboarding = await lockOnboarding(ctx, customerId);
  const { [item]: earlier, ...others } = onboarding.waivers;

  if (!reason && !earlier) return;

  await onboarding.update({
    waivers: reason ? { ...others, [item]: signed(ctx, reason) } : others,
  });
  await recordActivity(ctx, [
    {
      customerId,
      text: reason
        ? msg('Waived "{{itemLabel}}": {{reason}}')
        : msg('Took back the waiver of "{{itemLabel}}"'),
      values: { itemLabel: ITEMS[item].label, reason },
    },
  ]);
  await reviewCompletion(ctx, { customerId });
}

export async function changeFollowUp(ctx, customerId, { note, snoozedUntil }) {
  const today = ctx.today();
  const onboarding = await lockOnboarding(ctx, customerId);

  if (
    snoozedUntil <= today ||
    snoozedUntil > addDays(today, LONGEST_SNOOZE_DAYS)
  ) {
    throw fieldError(
      'snoozedUntil',
      'invalid',
      t('Choose a day within the next 90'),
    );
  }

  if (snoozedUntil !== undefined) onboarding.set({ snoozedUntil });
  if (note !== undefined) onboarding.set({ note: note && signed(ctx, note) });

  await onboarding.save();

  if (note) {
    await recordActivity(ctx, [
      { customerId, text: msg('Onboarding note: {{note}}'), values: { note } },
    ]);
  }

  await announce(ctx, []);
}
