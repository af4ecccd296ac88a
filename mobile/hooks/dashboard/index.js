export { useCompanyExport } from './useCompanyExport';
export { useDashboard } from './useDashboard';
export { useHeldUp } from './useHeldUp';
