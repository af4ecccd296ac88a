export * from './useCompany';
export * from './useProfile';
export { useSignOut } from './useSignOut';
export * from './useStaff';
