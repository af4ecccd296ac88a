export {
  countByStatus,
  countChurn,
  countCustomers,
  countCustomersBy,
} from './counts.js';
export { customerFilterSql, selectCustomerIds } from './filter.js';
