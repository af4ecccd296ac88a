export const presentPlan = (plan) => ({
  id: plan.id,
  companyId: plan.companyId,
  name: plan.name,
  frequency: plan.frequency,
  billingMode: plan.billingMode,
  binsIncluded: plan.binsIncluded,
  priceCents: plan.priceCents,
  extraBinCents: plan.extraBinCents,
  soldOnline: plan.soldOnline,
  archived: plan.archived,
});

export const presentZone = (zone) => ({
  id: zone.id,
  companyId: zone.companyId,
  name: zone.name,
  postcodes: zone.postcodes,
  serviceWeekday: zone.serviceWeekday,
  dailyCapacity: zone.dailyCapacity,
  usualDriverId: zone.usualDriverId,
  archived: zone.archived,
});
