export { countChurn, countCustomers, countCustomersBy } from './counts.js';
export {
  countByStatus,
  customerFilterSql,
  selectCustomerIds,
} from './filter.js';
