export { useCompanyExport } from './useCompanyExport';
export { useDashboard } from './useDashboard';
