export { useBoard } from './useBoard';
export { useColoredRoutes } from './useColoredRoutes';
export { isOutline, useFullStop, useFullStops } from './useFullStops';
export { canPublish, hasStopsLeft, usePlanner } from './usePlanner';
export {
  useAutoAssign,
  useChangeRouteSettings,
  useHandOver,
  useMoveStops,
  useReorder,
  useRouteDay,
} from './useRoutes';
