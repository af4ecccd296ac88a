export {
  usePlans,
  useSaveDepot,
  useSavePlan,
  useSaveZone,
  useZones,
} from './useCatalog';
