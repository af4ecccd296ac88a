const FIRST_REST_MS = 1000;
const LONGEST_REST_MS = 60_000;

/** Rests each failing item for twice as long as last time, up to a minute. */
export function createBackoff(onRested) {
  const rests = new Map();

  function forget(id) {
    clearTimeout(rests.get(id)?.timer);
    rests.delete(id);
  }

  function rest(id) {
    const last = rests.get(id);
    const ms = last ? Math.min(last.ms * 2, LONGEST_REST_MS) : FIRST_REST_MS;

    const timer = setTimeout(() => {
      rests.set(id, { ms });
      onRested();
    }, ms);

    rests.set(id, { ms, timer });
  }

  return {
    rest,
    forget,
    isResting: (id) => rests.get(id)?.timer !== undefined,
    clear: () => [...rests.keys()].forEach(forget),
  };
}
