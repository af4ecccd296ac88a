import { isOffice } from '@curbloop/domain/roles';

import { fieldError, t } from '#platform';

import { Consent } from './models.js';

const subjectOf = (customer, channel) => ({
  userId: customer.userId,
  channel,
  address: channel === 'sms' ? customer.phone : customer.email,
});

/** For each `{userId, address}`, its latest `{granted, source}`, or nulls. */
export const latestConsents = (ctx, subjects) =>
  ctx.sql(
    `SELECT latest.granted, latest.source
     FROM unnest($userIds::uuid[], $addresses::text[])
       WITH ORDINALITY AS asked (user_id, address, place)
     LEFT JOIN LATERAL (
       SELECT granted, source FROM consents
       WHERE company_id = $companyId AND address = asked.address
         AND (user_id = asked.user_id OR user_id IS NULL)
       ORDER BY seq DESC LIMIT 1
     ) latest ON true
     ORDER BY asked.place`,
    {
      userIds: subjects.map(({ userId }) => userId),
      addresses: subjects.map(({ address }) => address ?? null),
    },
  );

/**
 * A Map of `{sms, smsOptedOut, marketingEmail}` by customer id. Consent to
 * texts is given for one number, so a new number starts without it.
 */
export async function consentsOf(ctx, customers) {
  const latest = await latestConsents(
    ctx,
    customers.flatMap((customer) => [
      subjectOf(customer, 'sms'),
      subjectOf(customer, 'email'),
    ]),
  );

  return new Map(
    customers.map(({ id }, index) => {
      const [sms, email] = latest.slice(2 * index, 2 * index + 2);

      return [
        id,
        {
          sms: sms.granted === true,
          smsOptedOut: sms.granted === false,
          marketingEmail: email.granted !== false,
        },
      ];
    }),
  );
}

function isWorthKeeping(ctx, record, latest) {
  const current = latest.granted ?? record.channel === 'email';

  if (record.granted === current) return false;
  if (latest.granted !== false) return true;
  if (record.source === 'import') return false;

  if (latest.source === 'reply' && isOffice(ctx.actor?.role)) {
    throw fieldError(
      'smsConsent',
      'opted_out',
      t('This number replied STOP. They can reply START to get texts again.'),
    );
  }

  return true;
}

/**
 * Takes `[{customer, granted, source, wording, channel = 'sms'}]`, and keeps
 * those that change something. The source `import` never undoes an opt-out.
 */
export async function recordConsents(ctx, choices) {
  const records = choices
    .map(({ customer, channel = 'sms', granted, source, wording = null }) => ({
      ...subjectOf(customer, channel),
      granted,
      source,
      wording,
    }))
    .filter(({ address }) => address);

  if (records.length === 0) return;

  const latest = await latestConsents(ctx, records);

  await Consent.of(ctx).createMany(
    records.filter((record, index) =>
      isWorthKeeping(ctx, record, latest[index]),
    ),
  );
}
