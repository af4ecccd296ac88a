import { useMemo, useState } from 'react';

/** Whether a sheet is showing, and the two functions that change that. */
export function useDisclosure(initiallyVisible = false) {
  const [visible, setVisible] = useState(initiallyVisible);

  return useMemo(
    () => ({
      visible,
      open: () => setVisible(true),
      close: () => setVisible(false),
    }),
    [visible],
  );
}
