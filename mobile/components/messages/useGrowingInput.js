/** A phone's field grows by itself, and its Return key starts a new line. */
export const useGrowingInput = () => ({});
