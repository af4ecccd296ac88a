export { useAddSheet } from './useAddSheet';
export {
  usePlans,
  useSaveDepot,
  useSavePlan,
  useSaveZone,
  useZones,
} from './useCatalog';
export { useCatalogEditor } from './useCatalogEditor';
