import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { refetchResources } from '../../services/queryClient';
import { toast } from '../../stores/feedback';

/**
 * A write that needs the server's answer. It stays pending until the resources
 * in `refetch` are fresh, then toasts `done`: a `msg()`, or a function of the
 * result and input that gives translated text. `mutate` toasts a failure, and
 * `mutateAsync` throws it for a form to show.
 */
export function useAction(
  send,
  { refetch = [], done, onSuccess, ...options } = {},
) {
  const { t } = useTranslation();

  const mutation = useMutation({
    ...options,
    mutationFn: (input) => send(input),

    async onSuccess(result, input, context) {
      await onSuccess?.(result, input, context);
      await refetchResources(refetch);

      const message =
        typeof done === 'string' ? t(done) : done?.(result, input);

      if (message) toast.success(message);
    },
  });

  const { mutateAsync } = mutation;

  // The promise reports a failure even after its sheet or row has gone.
  const mutate = useCallback(
    (input, { onError = toast.error, ...callbacks } = {}) => {
      mutateAsync(input, callbacks).catch(onError);
    },
    [mutateAsync],
  );

  return { ...mutation, mutate };
}
