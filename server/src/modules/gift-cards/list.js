import { cleanCode } from '@curbloop/domain/codes';
import { GIFT_STAGES, stageOf } from '@curbloop/domain/rewards/gift-cards';
import { Op } from 'sequelize';

import { likePattern } from '#platform';

import { customerFilterSql } from '../audiences/index.js';
import { GiftCard } from './models.js';
import { presentCards, seesCodes } from './presenters.js';

const UNCLAIMED_STAGES = {
  unsold: { status: 'issued', activatedAt: null },
  issued: { status: 'issued', activatedAt: { [Op.ne]: null } },
};

/** Staff match a whole code or its ending, so a search can't spell one out. */
async function idsMatching(ctx, q) {
  const customers = customerFilterSql(ctx, { q });

  const rows = await ctx.sql(
    `SELECT cards.id FROM gift_cards AS cards
     LEFT JOIN gift_card_batches AS batches ON batches.id = batch_id
     WHERE cards.company_id = $companyId AND (
       $code IN (code, right(code, 4))
       OR $seesCodes AND length($code) >= 4 AND strpos(code, $code) > 0
       OR concat_ws(' ', recipient_name, recipient_email, sender_name, batches.name)
         ILIKE $pattern
       OR customer_id IN (SELECT id FROM customers WHERE ${customers.where})
     )`,
    {
      ...customers.values,
      code: cleanCode(q),
      seesCodes: seesCodes(ctx),
      pattern: likePattern(q),
    },
  );

  return rows.map(({ id }) => id);
}

export async function listCards(ctx, { q, stage, cursor, limit, ...filters }) {
  const conditions = [
    filters,
    stage && (UNCLAIMED_STAGES[stage] ?? { status: stage }),
    q && { id: await idsMatching(ctx, q) },
  ];

  const page = await GiftCard.of(ctx).page({
    where: { [Op.and]: conditions.filter(Boolean) },
    by: ['createdAt'],
    descending: true,
    cursor,
    limit,
  });

  return { ...page, items: await presentCards(ctx, page.items) };
}

/** By stage, how many cards there are and what they hold. */
export async function summarizeCards(ctx) {
  const groups = await ctx.sql(
    `SELECT status, max(activated_at) AS "activatedAt", count(*),
       sum(balance_cents) AS cents
     FROM gift_cards WHERE company_id = $companyId
     GROUP BY status, status = 'issued' AND activated_at IS NULL`,
  );

  return Object.fromEntries(
    Object.keys(GIFT_STAGES).map((stage) => {
      const { count = 0, cents = 0 } =
        groups.find((group) => stageOf(group) === stage) ?? {};

      return [stage, { count, cents }];
    }),
  );
}
