import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { useDebounced } from '../ui';

const TYPING_PAUSE_MS = 250;

/** What the server says a form would do, or null until the form is filled in. */
export function usePreview(name, fetchPreview, schema, { control }) {
  const { data: input = null } = schema.safeParse(useWatch({ control }));
  const typed = JSON.stringify(input);
  const isSettled = useDebounced(typed, TYPING_PAUSE_MS) === typed;

  const preview = useQuery({
    queryKey: ['previews', name, input],
    queryFn: () => fetchPreview(input),
    enabled: Boolean(input) && isSettled,
    gcTime: 0,
  });

  return input && preview;
}
