import { Login } from '../accounts/index.js';
import { balancesOf, cardsOf } from '../billing/index.js';
import { presentZone, Zone } from '../catalog/index.js';
import { presentCustomer } from '../customers/index.js';
import { consentsOf } from '../notifications/index.js';
import { checklistsOf } from '../onboarding/index.js';
import { presentSubscription, subscriptionsOf } from '../schedule/index.js';

/** A customer with what the other modules know of them. */
export async function presentDetail(ctx, customer) {
  const { id, zoneId } = customer;
  const record = presentCustomer(ctx, customer);

  const login = await Login.of(ctx).find(customer.userId);
  const zone = zoneId && (await Zone.of(ctx).find(zoneId));
  const subscription = (await subscriptionsOf(ctx, [id])).get(id);
  const consent = (await consentsOf(ctx, [customer])).get(id);
  const balances = (await balancesOf(ctx, [id])).get(id);
  const card = (await cardsOf(ctx, [id])).get(id);
  const onboarding = (await checklistsOf(ctx, [customer])).get(id);

  return {
    ...record,
    ...balances,
    language: login.language,
    onboarding,
    paymentCustomerRef: card?.customerRef ?? null,
    zone: zone && presentZone(zone),
    subscription: presentSubscription(subscription),
    smsConsent: consent.sms,
    smsOptedOut: consent.smsOptedOut,
    marketingEmail: consent.marketingEmail,
  };
}
