import { z } from 'zod';

import { cleanCode } from '../codes.js';
import { msg } from '../language.js';
import { GIFT_CODE_LENGTH, GIFT_STAGES } from '../rewards/gift-cards.js';
import {
  cents,
  email,
  id,
  keyOf,
  listQuery,
  optional,
  positiveCents,
  requiredText,
  text,
} from './fields.js';

const reward = cents.max(100_000, msg('A reward can be at most $1,000'));

export const rewardsInput = z.object({
  referrerCents: reward,
  refereeCents: reward,
});

export const referralInput = z.object({
  refereeId: id,
  referrerId: z.guid(msg('Choose a customer')),
});

export const referralQuery = listQuery({
  referrerId: id.optional(),
  status: z.enum(['pending', 'qualified', 'rewarded']).optional(),
});

export const referrerQuery = listQuery({ q: text(200).optional() });

const giftValue = positiveCents.max(
  500_000,
  msg('A gift card can hold at most $5,000'),
);

export const giftCardInput = z.object({
  kind: z.enum(['digital', 'physical'], msg('Choose digital or physical')),
  initialCents: giftValue,
  recipientEmail: optional(email),
  recipientName: optional(text(120)),
  senderName: optional(text(120)),
  message: optional(text(500)),
});

const NOT_A_COUNT = msg('Enter a number from 1 to 500');

export const giftBatchInput = z.object({
  name: requiredText(80, msg('Name the batch, so that you can find it again')),
  count: z.int(NOT_A_COUNT).min(1, NOT_A_COUNT).max(500, NOT_A_COUNT),
  initialCents: giftValue,
  startsInactive: z.boolean().default(false),
});

export const giftCodeInput = z.object({
  code: requiredText(300, msg('Enter the gift code')).refine(
    (typed) => cleanCode(typed).length === GIFT_CODE_LENGTH,
    msg('A gift code has 12 letters and numbers'),
  ),
});

export const redemptionInput = giftCodeInput.extend({
  customerId: optional(id),
});

export const resendInput = z.object({ recipientEmail: optional(email) });

export const giftCardQuery = listQuery({
  q: text(300).optional(),
  status: z.enum(['issued', 'active', 'redeemed', 'void']).optional(),
  stage: keyOf(GIFT_STAGES).optional(),
  batchId: id.optional(),
  customerId: id.optional(),
});
