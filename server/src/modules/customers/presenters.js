import { isApproximate } from '@curbloop/domain/places/pins';
import { isOffice } from '@curbloop/domain/roles';

import { presentPhoto } from '../media/index.js';

const forOffice = (customer) => ({
  tags: customer.tags,
  notes: customer.notes,
  gateCode: customer.gateCode,
  origin: customer.origin,
  source: customer.source,
  erasedAt: customer.erasedAt,
});

/** A customer never gets back their gate code, or what the office wrote. */
export const presentCustomer = (ctx, customer) => ({
  id: customer.id,
  companyId: customer.companyId,
  userId: customer.userId,
  name: customer.name,
  email: customer.email,
  phone: customer.phone,
  address: customer.address,
  streetLine: customer.streetLine,
  unit: customer.unit,
  city: customer.city,
  state: customer.state,
  postcode: customer.postcode,
  lat: customer.lat,
  lng: customer.lng,
  pinSource: customer.pinSource,
  isPinApproximate: isApproximate(customer.pinSource),
  zoneId: customer.zoneId,
  status: customer.status,
  statusChangedAt: customer.statusChangedAt,
  bins: customer.bins,
  referralCode: customer.referralCode,
  referredBy: customer.referredBy,
  placement: customer.placement,
  placementNote: customer.placementNote,
  placementPhotoPath: customer.placementPhotoPath,
  placementPhoto: presentPhoto(ctx, customer.placementPhotoPath),
  hasGateCode: Boolean(customer.gateCode),
  hasDog: customer.hasDog,
  taxExempt: customer.taxExempt,
  createdAt: customer.createdAt,
  ...(isOffice(ctx.actor?.role) && forOffice(customer)),
});
