import { CUSTOMER_TOPICS } from './customer';
import { DRIVER_TOPICS } from './driver';
import { OFFICE_TOPICS, OWNER_TOPICS } from './office';

/**
 * An answer may lead to a `screen`, with `params`. One that `needs` a service
 * is left out where that is not connected. The office can drive too.
 */
export const TOPICS_BY_ROLE = {
  owner: [...OFFICE_TOPICS, ...OWNER_TOPICS, ...DRIVER_TOPICS],
  staff: [...OFFICE_TOPICS, ...DRIVER_TOPICS],
  driver: DRIVER_TOPICS,
  customer: CUSTOMER_TOPICS,
};
