export {
  countByStatus,
  countChurn,
  countCustomers,
  countCustomersBy,
} from './counts.js';
export { fewOrMany } from './few-or-many.js';
export { customerFilterSql, selectCustomerIds } from './filter.js';
