import { msg } from '@curbloop/domain/language';

import { defineNotice } from '../notifications/index.js';

const defineRewardNotice = (notice) =>
  defineNotice({
    ...notice,
    group: 'rewards',
    fields: { amount: msg('Amount'), friendName: msg("Friend's name") },
    sample: ({ format }) => ({
      amount: format.price(1000),
      friendName: 'Sam R.',
    }),
  });

export const REFERRER_REWARD = defineRewardNotice({
  kind: 'referrer_reward',
  title: msg('Reward for referring'),
  when: msg('When a friend whom they referred pays a first invoice'),
  subject: msg('You earned {{amount}} of credit'),
  body: msg(
    'Thank you, {{firstName}}! {{friendName}} joined with your code, so {{amount}} of credit goes toward your next invoice.',
  ),
  action: msg('Refer another friend'),
});

export const REFEREE_REWARD = defineRewardNotice({
  kind: 'referee_reward',
  title: msg('Reward for being referred'),
  when: msg('When a referred customer pays their first invoice'),
  subject: msg('Your {{amount}} referral credit is here'),
  body: msg(
    'Hi {{firstName}}, because {{friendName}} referred you, {{amount}} of credit goes toward your next invoice.',
  ),
  action: msg('Open your wallet'),
});
