import { useLayoutEffect } from 'react';

const hasKeyboard = () => !window.matchMedia('(pointer: coarse)').matches;

function fitToText(textarea) {
  textarea.style.height = 'auto';

  const borders = textarea.offsetHeight - textarea.clientHeight;

  if (textarea.value) {
    textarea.style.height = `${textarea.scrollHeight + borders}px`;
  }
}

/** Props for a field that grows with its text. Enter sends on a desktop. */
export function useGrowingInput(ref, text, onSend) {
  useLayoutEffect(() => fitToText(ref.current), [ref, text]);

  return {
    rows: 1,

    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent;

      if (key !== 'Enter' || shiftKey || isComposing || !hasKeyboard()) return;

      event.preventDefault();
      onSend();
    },
  };
}
