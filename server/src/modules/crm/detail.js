import { balancesOf, cardsOf } from '../billing/index.js';
import { presentZone, Zone } from '../catalog/index.js';
import { Customer, presentCustomer } from '../customers/index.js';
import { consentsOf } from '../notifications/index.js';
import { checklistsOf } from '../onboarding/index.js';
import { presentSubscription, subscriptionsOf } from '../schedule/index.js';

/** A customer with what the other modules know of them. */
export async function presentDetail(ctx, customer) {
  const { id, zoneId } = customer;
  const record = presentCustomer(ctx, customer);

  const zone = zoneId && (await Zone.of(ctx).find(zoneId));
  const referrer =
    record.referredBy && (await Customer.of(ctx).find(record.referredBy));
  const subscription = (await subscriptionsOf(ctx, [id])).get(id);
  const consent = (await consentsOf(ctx, [customer])).get(id);
  const balances = (await balancesOf(ctx, [id])).get(id);
  const card = (await cardsOf(ctx, [id])).get(id);
  const onboarding = (await checklistsOf(ctx, [customer])).get(id);

  return {
    ...record,
    ...balances,
    onboarding,
    paymentCustomerRef: card?.customerRef ?? null,
    zone: zone && presentZone(zone),
    referrerName: referrer?.name,
    subscription: presentSubscription(subscription),
    smsConsent: consent.sms,
    smsOptedOut: consent.smsOptedOut,
    marketingEmail: consent.marketingEmail,
  };
}
