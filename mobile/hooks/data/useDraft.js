import { changeDraft, useDrafts } from '../../stores/drafts';
import { useSession } from '../../stores/session';

/**
 * Like `useState`, but kept across restarts: `[value, setValue, clear]`.
 * A draft belongs to the signed-in user, or with `isPublic` to the device.
 */
export function useDraft(key, initial, { isPublic = false } = {}) {
  const owner = useSession(({ me }) => (isPublic ? 'public' : me?.userId));
  const value = useDrafts((drafts) => drafts[owner]?.[key]);

  const setValue = (next) =>
    changeDraft(owner, key, (last = initial) =>
      typeof next === 'function' ? next(last) : next,
    );

  return [value ?? initial, setValue, () => setValue(undefined)];
}
