/** Carries events from the module that `emits` them up to their `listeners`. */
export function createEvents(modules) {
  const declared = new Set(modules.flatMap(({ emits = [] }) => emits));

  return {
    async emit(ctx, event, payload) {
      if (!declared.has(event)) {
        throw new Error(`No module declares the event ${event}`);
      }

      for (const { listeners } of modules) {
        await listeners?.[event]?.(ctx, payload);
      }
    },
  };
}
