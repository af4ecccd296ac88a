import { msg } from '@curbloop/domain/language';

export const ROLE_LABELS = {
  owner: msg('Owner'),
  staff: msg('Office staff'),
  driver: msg('Driver'),
  customer: msg('Customer'),
};
