import { accountsModule } from './accounts/index.js';
import { billingModule } from './billing/index.js';
import { campaignsModule } from './campaigns/index.js';
import { catalogModule } from './catalog/index.js';
import { crmModule } from './crm/index.js';
import { customersModule } from './customers/index.js';
import { dispatchModule } from './dispatch/index.js';
import { enrollmentModule } from './enrollment/index.js';
import { fieldworkModule } from './fieldwork/index.js';
import { giftCardsModule } from './gift-cards/index.js';
import { importsModule } from './imports/index.js';
import { mediaModule } from './media/index.js';
import { messagingModule } from './messaging/index.js';
import { notificationsModule } from './notifications/index.js';
import { onboardingModule } from './onboarding/index.js';
import { placesModule } from './places/index.js';
import { portalModule } from './portal/index.js';
import { referralsModule } from './referrals/index.js';
import { reportsModule } from './reports/index.js';
import { routingModule } from './routing/index.js';
import { scheduleModule } from './schedule/index.js';
import { supportModule } from './support/index.js';

/** Lowest level first, which is the order that listeners and sweeps run in. */
export const modules = [
  placesModule,
  mediaModule,
  accountsModule,
  catalogModule,
  notificationsModule,
  customersModule,
  supportModule,
  scheduleModule,
  messagingModule,
  routingModule,
  billingModule,
  campaignsModule,
  fieldworkModule,
  onboardingModule,
  referralsModule,
  giftCardsModule,
  importsModule,
  crmModule,
  dispatchModule,
  enrollmentModule,
  portalModule,
  reportsModule,
];
