/** A clock that keeps ticking, and can be moved. */
export function createMovableClock() {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),

    set(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
  };
}
