import { useEffect, useEffectEvent } from 'react';

import { useServerForm } from '../ui';

/** A step's form. Each keystroke is saved, and makes the later steps wait. */
export function useStepForm({ draft, change, index }) {
  const form = useServerForm(draft);
  const { watch } = form;

  const save = useEffectEvent((values, name) =>
    change({ [name]: values[name], reached: index }),
  );

  useEffect(() => {
    const watching = watch((values, { name }) => name && save(values, name));

    return () => watching.unsubscribe();
  }, [watch]);

  return form;
}
