export { useKeptPhoto } from './useKeptPhoto';
export { usePending, useRefused } from './useOutboxItems';
export { useSyncState } from './useSyncState';
