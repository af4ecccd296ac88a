import { useEffect, useRef } from 'react';

import { useReducedMotion } from '../../../hooks/ui';

// Part of the option before it stays in sight, to show that the row scrolls.
const LEAD = 56;

/** Refs for a sideways scroller, its row and the option to keep in view. */
export function useChosenInView(value) {
  const isStill = useReducedMotion();
  const scrollerRef = useRef(null);
  const rowRef = useRef(null);
  const chosenRef = useRef(null);

  useEffect(() => {
    chosenRef.current?.measureLayout(rowRef.current, (left) =>
      scrollerRef.current?.scrollTo({
        x: Math.max(0, left - LEAD),
        animated: !isStill,
      }),
    );
  }, [value, isStill]);

  return { scrollerRef, rowRef, chosenRef };
}
