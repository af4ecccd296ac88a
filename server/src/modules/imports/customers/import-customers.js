import { readFile } from 'node:fs/promises';

import { missingColumn } from '@curbloop/domain/schemas/imports';

import { fieldError, refused, t } from '#platform';

import { holdEarlyVisitsByDefault } from '../../billing/index.js';
import { openZones, Plan } from '../../catalog/index.js';
import { refuseIfPast } from '../../schedule/index.js';
import { progressReporter } from '../files/progress.js';
import { guessMapping, guessProduct } from './columns.js';
import { suggestedGoLive } from './go-live.js';
import { matchRows } from './match-rows.js';
import { CustomerImport } from './models.js';
import { describeColumns, summarize } from './preview.js';
import { readRows } from './read-rows.js';
import { readSheet } from './read-sheet.js';
import { saveRows } from './save-rows.js';

/** All that reading a row needs to know of the company. */
async function loadCompany(ctx, defaults) {
  const defaultPlan =
    defaults.planId && (await Plan.of(ctx).find(defaults.planId));

  if (defaultPlan?.archived) {
    throw fieldError('planId', 'archived', t('That plan is archived'));
  }

  return {
    plans: await Plan.of(ctx).findAll({
      where: { archived: false },
      raw: true,
    }),
    zones: (await openZones(ctx)).map((zone) => zone.get()),
    today: ctx.today(),
    isOwner: ctx.actor.role === 'owner',
    defaults,
    defaultPlan,
  };
}

/** Imports a file in one transaction. With `dryRun`, only says what it would do. */
export async function importCustomers(ctx, file, options) {
  const defaults = {
    planId: options.planId ?? null,
    trashBins: options.trashBins,
    trashDay: options.trashDay ?? null,
    goLiveDate: options.goLiveDate ?? suggestedGoLive(ctx.today()),
  };

  refuseIfPast(ctx, defaults.goLiveDate, 'goLiveDate');

  const company = await loadCompany(ctx, defaults);
  const sheet = await readSheet(await readFile(file.path));
  const mapping =
    options.mapping?.slice(0, sheet.headings.length) ??
    guessMapping(sheet.headings);
  const missing = missingColumn(mapping);

  const reading = {
    columns: describeColumns(sheet, mapping),
    product: guessProduct(sheet.headings),
    defaults,
  };

  if (missing) throw refused('missing_column', t(missing), reading);

  const report = progressReporter(ctx, 'customers');
  const rows = await readRows(
    sheet,
    mapping,
    company,
    options.dryRun ? report : null,
  );

  if (options.dryRun) {
    return { ...reading, ...summarize(sheet, await matchRows(ctx, rows)) };
  }

  return ctx.transaction(async () => {
    await ctx.lock('customer-imports');

    const entries = await matchRows(ctx, rows);
    const summary = summarize(sheet, entries);

    const record = await CustomerImport.of(ctx).create({
      ...summary,
      fileName: file.name,
      goLiveDate: defaults.goLiveDate,
    });

    const changing = entries.filter(({ outcome }) =>
      ['created', 'updated'].includes(outcome),
    );

    await saveRows(ctx, record, changing, report);

    // Naming a date says that another system is billing until then.
    if (options.goLiveDate) await holdEarlyVisitsByDefault(ctx);

    // Whatever is dated later than this happened to them after the import.
    await CustomerImport.of(ctx).update(
      { createdAt: ctx.now() },
      { where: { id: record.id } },
    );
    await ctx.changed([
      'customer-imports',
      'address-points',
      'invoices',
      'onboarding',
    ]);

    return { id: record.id, ...reading, ...summary };
  });
}
