export { useBoard } from './useBoard';
export { canPublish, hasStopsLeft, usePlanner } from './usePlanner';
export {
  useAutoAssign,
  useChangeRouteSettings,
  useHandOver,
  useMoveStops,
  useReorder,
  useRouteDay,
} from './useRoutes';
