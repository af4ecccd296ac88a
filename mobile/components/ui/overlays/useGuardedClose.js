import { useAgreesToDiscard } from '../../../hooks/ui';

/** Closes, after asking if that would throw away what was typed. */
export function useGuardedClose(isDirty, onClose) {
  const agreesToDiscard = useAgreesToDiscard();

  return async () => {
    if (!isDirty || (await agreesToDiscard())) onClose();
  };
}
