import { useState } from 'react';

/** A view's width and its `onLayout`. Hiding the view keeps the last width. */
export function useMeasuredWidth(estimate) {
  const [measured, setMeasured] = useState(null);

  function onLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setMeasured(layout.width);
  }

  return [measured ?? estimate, onLayout];
}
