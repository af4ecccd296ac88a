export { useOwnRoute, useStop } from './useOwnRoutes';
export { useShift, useShiftUpkeep } from './useShift';
export { useStopActions } from './useStopActions';
export {
  usePhotoUpkeep,
  usePlacementPhoto,
  useTakenPhotos,
} from './useStopPhotos';
