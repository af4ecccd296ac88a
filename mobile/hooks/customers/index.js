export {
  useChangeTags,
  useExportCustomers,
  useTagNames,
} from './useBulkActions';
export {
  useAddCustomer,
  useCustomer,
  useCustomerActivity,
  useCustomerCheck,
  useCustomerCounts,
  useCustomers,
  useEraseCustomer,
  useUpdateCustomer,
} from './useCustomers';
export { useSelection } from './useSelection';
export { useFilterFields } from './useFilterFields';
export { useCustomerParams } from './useCustomerParams';
