/** After an import: asking for cards, seeing who has one, and going live. */
import { msg } from '@curbloop/domain/language';

import { conflict, decodeCursor, t, toPage } from '#platform';

import { moveOpeningBalances, restartCycles } from '../../billing/index.js';
import { Customer } from '../../customers/index.js';
import {
  defineNotice,
  isNoticeOn,
  notifyCustomers,
} from '../../notifications/index.js';
import { moveGoLive } from '../../schedule/index.js';
import { requireUpcoming } from './import-customers.js';
import { ImportedCustomer } from './models.js';

const WE_HAVE_MOVED = defineNotice({
  kind: 'moved_in',
  group: 'onboarding',
  title: msg("We've moved"),
  when: msg('When you ask imported customers for a card'),
  subject: msg('Please add your card for {{companyName}}'),
  body: msg(
    "Hi {{firstName}}, we've moved to a new booking system. Your bin cleaning carries on as before. Please add your card so that there is no gap.",
  ),
  action: msg('Add your card'),
});

/** An import's customers who have a plan, beside their card if they have one. */
const SERVED = `imported_customers AS imported
  JOIN customers ON customers.id = imported.customer_id
  LEFT JOIN cards ON cards.company_id = $companyId AND cards.customer_id = customers.id
  WHERE imported.company_id = $companyId AND import_id = $importId
    AND customers.status IN ('active', 'paused')`;

export async function countCards(ctx, record) {
  const [counts] = await ctx.sql(
    `SELECT count(cards.id) AS "withCard", count(*) - count(cards.id) AS "withoutCard",
       count(*) FILTER (WHERE cards.id IS NULL AND email IS NULL) AS "withoutEmail"
     FROM ${SERVED}`,
    { importId: record.id },
  );

  return counts;
}

export async function listMovedIn(
  ctx,
  record,
  { hasCard = null, cursor, limit },
) {
  const [afterName = null, afterId = null] = decodeCursor(cursor, 2) ?? [];

  const rows = await ctx.sql(
    `SELECT customers.id, name, sort_name AS "sortName", street_line AS "streetLine",
       email, cards.id IS NOT NULL AS "hasCard"
     FROM ${SERVED}
       AND ($hasCard::boolean IS NULL OR $hasCard = (cards.id IS NOT NULL))
       AND ($afterId::uuid IS NULL OR (sort_name, customers.id) > ($afterName, $afterId))
     ORDER BY sort_name, customers.id LIMIT $limit + 1`,
    { importId: record.id, hasCard, afterName, afterId, limit },
  );

  return toPage(rows, limit, ['sortName', 'id']);
}

/** Asks those without a card for one, at most once a day. Gives how many. */
export async function askForCards(ctx, record) {
  if (!ctx.billing) {
    throw conflict('no_billing', t('Card payments are not connected'));
  }

  if (!(await isNoticeOn(ctx, WE_HAVE_MOVED))) {
    throw conflict(
      'switched_off',
      t('This message is switched off in Automatic messages'),
    );
  }

  const rows = await ctx.sql(
    `SELECT customers.id FROM ${SERVED} AND cards.id IS NULL`,
    {
      importId: record.id,
    },
  );
  const customers = await Customer.of(ctx).byIds(rows.map(({ id }) => id));
  const key = `moved-in:${ctx.today()}`;

  const notices = await notifyCustomers(
    ctx,
    WE_HAVE_MOVED,
    [...customers.values()].map((customer) => ({
      customer,
      key,
      path: '/wallet',
      signIn: true,
    })),
  );

  if (notices.length > 0) await record.update({ invitedAt: ctx.now() });

  await ctx.changed(['customer-imports']);

  return notices.length;
}

export async function changeGoLive(ctx, record, goLiveDate) {
  requireUpcoming(ctx, goLiveDate);

  if (record.goLiveDate <= ctx.today()) {
    throw conflict('already_live', t('These customers have already gone live'));
  }

  const opened = await ImportedCustomer.of(ctx).findAll({
    where: { importId: record.id, openedAccount: true },
    attributes: ['customerId'],
    raw: true,
  });
  const customerIds = opened.map(({ customerId }) => customerId);

  await restartCycles(ctx, await moveGoLive(ctx, customerIds, goLiveDate));
  await moveOpeningBalances(ctx, customerIds, goLiveDate);
  await ctx.changed(['customer-imports', 'customers']);

  return record.update({ goLiveDate });
}
