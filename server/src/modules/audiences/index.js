export {
  countByStatus,
  customerFilterSql,
  selectCustomerIds,
} from './filter.js';
