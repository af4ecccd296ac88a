import { lineOf } from '@curbloop/domain/billing/bills';
import { Op } from 'sequelize';

import { t } from '#platform';

import { lockCustomers } from '../customers.js';
import { grantOf } from '../ledger/deposits.js';
import { toEntry } from '../ledger/entries.js';
import { Invoice, LedgerEntry } from '../models.js';
import { adoptCards } from '../payments/card-setups.js';
import { draftInvoices, openDrafts } from './issue.js';

const BATCH = 200;

const WAITING = { kind: 'opening', status: 'draft' };

async function draftDebts(ctx, accounts, goLiveDate) {
  const given = accounts.filter((each) => each.openingBalanceCents != null);
  const customers = await lockCustomers(
    ctx,
    given.map(({ customer }) => customer.id),
  );

  // A later import corrects a balance that has not been billed yet.
  await Invoice.of(ctx).destroy({
    where: { ...WAITING, customerId: [...customers.keys()] },
  });

  const bills = given
    .filter(({ openingBalanceCents }) => openingBalanceCents > 0)
    .map(({ customer, openingBalanceCents }) => ({
      customerId: customer.id,
      kind: 'opening',
      sourceKey: `opening:${customer.id}`,
      lines: [lineOf('opening', null, openingBalanceCents)],
      taxable: false,
      dueDate: goLiveDate,
    }));

  await draftInvoices(ctx, customers, bills);
}

/**
 * Takes over `[{customer, openingBalanceCents, customerRef}]` from another
 * system. A debt waits as a draft for the go-live date, and a negative balance
 * is credit. Running it again adds nothing twice.
 */
export async function bringAccountsForward(ctx, accounts, { goLiveDate }) {
  await draftDebts(ctx, accounts, goLiveDate);

  await LedgerEntry.of(ctx).createManyOnce(
    accounts
      .filter(({ openingBalanceCents }) => openingBalanceCents < 0)
      .map(({ customer, openingBalanceCents: cents }) =>
        toEntry(ctx, {
          ...grantOf(-cents, t('Balance brought forward'), 'opening'),
          customerId: customer.id,
        }),
      ),
  );

  await adoptCards(
    ctx,
    accounts
      .filter(({ customerRef }) => customerRef)
      .map(({ customer, customerRef }) => ({
        customerId: customer.id,
        customerRef,
      })),
  );
}

/** For a go-live date that the owner changes before it comes. */
export async function moveOpeningBalances(ctx, customerIds, goLiveDate) {
  await Invoice.of(ctx).update(
    { dueDate: goLiveDate },
    { where: { ...WAITING, customerId: customerIds } },
  );
}

/** Sweep: bills the balances whose go-live date has come. */
export async function billOpeningBalances(ctx) {
  const where = { ...WAITING, dueDate: { [Op.lte]: ctx.today() } };
  const due = await Invoice.of(ctx).findAll({ where, limit: BATCH });

  if (due.length === 0) return;

  await ctx.transaction(async () => {
    const customerId = due.map((draft) => draft.customerId);
    const customers = await lockCustomers(ctx, customerId);
    const drafts = await Invoice.of(ctx).findAll({
      where: { ...where, customerId },
    });

    await openDrafts(ctx, customers, drafts);
  });

  await billOpeningBalances(ctx);
}
