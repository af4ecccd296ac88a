import { DEFAULT_REWARDS } from '@curbloop/domain/rewards/referrals';
import { DataTypes } from 'sequelize';

import { defineSettings, defineTable } from '#platform';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const Referral = defineTable('referrals', {
  referrerId: UUID,
  refereeId: UUID,
  status: TEXT,
  rewardCents: INTEGER,
  refereeRewardCents: INTEGER,
  qualifiedAt: DATE,
});

export const referralRewards = defineSettings('referrals', DEFAULT_REWARDS);
