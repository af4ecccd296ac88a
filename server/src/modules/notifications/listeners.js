import { Consent, Delivery, Notice } from './models.js';

export const listeners = {
  /** Texts that have yet to go, or may be tried again, follow a new number. */
  'customer.updated': (ctx, { customer }) =>
    ctx.sql(
      `UPDATE deliveries SET recipient = $phone
       WHERE company_id = $companyId AND user_id = $userId AND channel = 'sms'
         AND status <> 'sent' AND recipient IS DISTINCT FROM $phone`,
      { userId: customer.userId, phone: customer.phone ?? null },
    ),

  async 'customer.erased'(ctx, { customer }) {
    for (const table of [Delivery, Notice, Consent]) {
      await table.of(ctx).destroy({ where: { userId: customer.userId } });
    }

    const recipient = [customer.email, customer.phone].filter(Boolean);

    await Delivery.of(ctx).destroy({
      where: { userId: null, recipient, status: ['sent', 'failed', 'skipped'] },
    });
  },
};
