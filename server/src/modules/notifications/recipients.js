import { Op } from 'sequelize';

import { Consent, Delivery, Notice } from './models.js';

/** Texts that have yet to go, or may be tried again, follow a new number. */
export const readdressTexts = (ctx, customers) =>
  ctx.sql(
    `UPDATE deliveries SET recipient = phone
     FROM unnest($userIds::uuid[], $phones::text[]) AS moved (login_id, phone)
     WHERE company_id = $companyId AND user_id = login_id AND channel = 'sms'
       AND status <> 'sent' AND recipient IS DISTINCT FROM phone`,
    {
      userIds: customers.map(({ userId }) => userId),
      phones: customers.map(({ phone }) => phone ?? null),
    },
  );

/** Erases all that was sent to a customer, and the team's alerts about them. */
export async function forgetRecipient(ctx, customer) {
  for (const table of [Delivery, Notice, Consent]) {
    await table.of(ctx).destroy({ where: { userId: customer.userId } });
  }

  await Notice.of(ctx).destroy({
    where: { customerId: null, about: { [Op.contains]: [customer.id] } },
  });

  const recipient = [customer.email, customer.phone].filter(Boolean);

  await Delivery.of(ctx).destroy({
    where: { userId: null, recipient, status: ['sent', 'failed', 'skipped'] },
  });
}
