import { STEP_FIELDS } from '@curbloop/domain/campaigns/drips';

import { Plan, Zone } from '../catalog/index.js';
import { Customer } from '../customers/index.js';
import { checkTemplate } from '../notifications/index.js';

/** `path` is what stands before the step's fields in the request. */
export function checkStep({ channel, subject, template }, path = '') {
  checkTemplate(template, STEP_FIELDS, `${path}template`);

  if (channel === 'email' && subject) {
    checkTemplate(subject, STEP_FIELDS, `${path}subject`);
  }
}

/** A filter that names another company's record is a 404. */
export async function requireFilterRecords(ctx, filter = {}) {
  const tables = { zoneId: Zone, planId: Plan, referredBy: Customer };

  for (const [name, table] of Object.entries(tables)) {
    if (filter[name]) await table.of(ctx).find(filter[name]);
  }
}
