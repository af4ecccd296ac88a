export { useAction } from './useAction';
export { useNow, useToday } from './useClock';
export { useDraft } from './useDraft';
export { useFormat } from './useFormat';
export { useMe } from './useMe';
export { useIsOutdated } from './useIsOutdated';
export { useOnline } from './useOnline';
export { usePagedQuery } from './usePagedQuery';
