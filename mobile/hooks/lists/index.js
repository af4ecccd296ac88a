export { pickParams, SEARCH_DELAY_MS, useListParams } from './useListParams';
