/** A form that is left after its contact details becomes a lead. */
import { zonesFor } from '@curbloop/domain/customers';
import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';

import { currentLanguage } from '#platform';

import { openZones } from '../catalog/index.js';
import { createCustomers, Customer } from '../customers/index.js';
import { notifyCustomers } from '../notifications/index.js';
import { geocodeMany, parseAddress } from '../places/index.js';
import { Signup } from './models.js';
import { filledInLink, UNFINISHED_SIGNUP } from './notices.js';
import { customerFields, lockEnrollment } from './save-customer.js';
import { recordProgress } from './signups.js';

const QUIET_MINUTES = 60;
const BATCH = 200;

export function keepForm(ctx, input) {
  const { address, zoneId, planId, referralCode, giftCode } = input;

  return recordProgress(ctx, input, 'review', {
    followUpAt: addMinutes(ctx.now(), QUIET_MINUTES),
    form: {
      choices: { planId, referralCode, giftCode },
      contact: {
        ...customerFields(input),
        address,
        zoneId,
        language: currentLanguage(),
      },
    },
  });
}

/** The latest form of each email that is not a customer's by now. */
async function strangersAmong(ctx, signups) {
  const byEmail = new Map(
    signups.map((each) => [each.form.contact.email, each]),
  );
  const known = await Customer.of(ctx).findAll({
    where: { email: [...byEmail.keys()] },
  });

  for (const { email } of known) byEmail.delete(email);

  return [...byEmail.values()];
}

async function createLeads(ctx, signups) {
  const zones = await openZones(ctx);
  const contacts = signups.map(({ form }) => form.contact);
  const places = await geocodeMany(
    ctx,
    contacts.map(({ address }) => parseAddress(address)),
  );

  return createCustomers(
    ctx,
    contacts.map((contact, index) => ({
      ...contact,
      place: places[index],
      zoneId: zonesFor(zones, places[index].postcode).find(
        ({ id }) => id === contact.zoneId,
      )?.id,
      status: 'lead',
      origin: 'online',
    })),
  );
}

/** Sweep: makes the leads, and emails each the way back, once. */
export async function followUpUnfinished(ctx) {
  const due = {
    where: { followUpAt: { [Op.lte]: ctx.now() } },
    order: ['followUpAt'],
  };

  if (!(await Signup.of(ctx).findOne(due))) return;

  await ctx.transaction(async () => {
    await lockEnrollment(ctx);

    const signups = await Signup.of(ctx).findAll({
      ...due,
      limit: BATCH,
      lock: true,
    });
    const strangers = await strangersAmong(ctx, signups);
    const leads = await createLeads(ctx, strangers);

    await ctx.sql(
      `UPDATE signups
       SET follow_up_at = NULL, form = form - 'contact', customer_id = made.lead_id
       FROM unnest($ids::uuid[], $leadIds::uuid[]) AS made (id, lead_id)
       WHERE company_id = $companyId AND signups.id = made.id`,
      {
        ids: signups.map(({ id }) => id),
        leadIds: signups.map(
          (signup) => leads[strangers.indexOf(signup)]?.id ?? signup.customerId,
        ),
      },
    );

    // They have not agreed to texts, so this goes by email alone.
    await notifyCustomers(
      ctx,
      UNFINISHED_SIGNUP,
      leads.map((lead) => ({
        ...filledInLink(ctx),
        customer: { ...lead.get(), phone: null },
      })),
    );
  });
}

/** The form's fields, from the signed-in customer's own record. */
export async function readSavedForm(ctx) {
  const customer = await Customer.of(ctx).find(ctx.actor.customerId);
  const { number, street } = parseAddress(customer.address);

  const unfinished = await Signup.of(ctx).findOne({
    where: { customerId: customer.id, form: { [Op.ne]: null } },
    order: [['createdAt', 'DESC']],
  });

  return {
    ...customerFields(customer),
    street: `${number} ${street}`,
    unit: customer.unit,
    postcode: customer.postcode,
    zoneId: customer.zoneId,
    signupId: unfinished?.id,
    ...unfinished?.form.choices,
  };
}

export const forgetForms = (ctx, { customer }) =>
  ctx.sql(
    `UPDATE signups SET form = NULL, follow_up_at = NULL, customer_id = NULL
     WHERE company_id = $companyId AND (customer_id = $id
       OR (follow_up_at IS NOT NULL AND form #>> '{contact,email}' = $email))`,
    { id: customer.id, email: customer.email },
  );
