import { useEffect, useRef } from 'react';

/**
 * Types at the caret of whichever of several form fields was last in use.
 * `track(name)` gives a field's TextField props.
 */
export function useInsertion(fields) {
  const inputs = useRef({});
  const carets = useRef({});
  const lastUsed = useRef(null);
  const afterInsert = useRef(null);

  // The caret can move only once the input holds the new text.
  useEffect(() => {
    afterInsert.current?.();
    afterInsert.current = null;
  });

  const track = (name) => ({
    ...fields[name],

    ref(input) {
      inputs.current[name] = input;
      fields[name].ref(input);
    },

    onFocus() {
      lastUsed.current = name;
    },

    onSelectionChange({ nativeEvent }) {
      carets.current[name] = nativeEvent.selection;
    },
  });

  function insert(text) {
    const name = fields[lastUsed.current]
      ? lastUsed.current
      : Object.keys(fields)[0];
    const value = fields[name].value ?? '';
    const { start = value.length, end = start } = carets.current[name] ?? {};
    const caret = start + text.length;

    fields[name].onChange(value.slice(0, start) + text + value.slice(end));
    carets.current[name] = { start: caret, end: caret };

    afterInsert.current = () => {
      const input = inputs.current[name];

      input.focus();
      (input.setSelection ?? input.setSelectionRange)?.call(
        input,
        caret,
        caret,
      );
    };
  }

  return { track, insert };
}
