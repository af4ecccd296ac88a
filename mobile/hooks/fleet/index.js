export { useFleet } from './useFleet';
