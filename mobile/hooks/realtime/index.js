export { useRealtime } from './useRealtime';
