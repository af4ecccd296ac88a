import { useState } from 'react';

import { formField } from './formField';
import { TextField } from './TextField';

const NUMBER = /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d*)?$/;

const parseNumber = (text) =>
  NUMBER.test(text) ? Number(text.replaceAll(',', '')) : NaN;

/**
 * Holds a number and shows the text that it was typed as. Unreadable text is
 * NaN, not null, so that an optional field refuses it instead of dropping it.
 */
const ParsedField = formField(function ParsedField({
  value,
  onChange,
  onBlur,
  parse,
  print,
  ...field
}) {
  const [typed, setTyped] = useState(null);

  const isAsTyped = typed && Object.is(typed.value, value ?? null);
  const printed = Number.isFinite(value) ? print(value) : '';

  function change(text) {
    const parsed = text.trim() ? (parse(text.trim()) ?? NaN) : null;

    setTyped({ text, value: parsed });
    onChange(parsed);
  }

  function tidy() {
    if (!Number.isNaN(value)) setTyped(null);

    onBlur?.();
  }

  return (
    <TextField
      autoComplete="off"
      {...field}
      value={isAsTyped ? typed.text : printed}
      onChange={change}
      onBlur={tidy}
    />
  );
});

export function NumberField({ decimal, ...field }) {
  return (
    <ParsedField
      inputMode={decimal ? 'decimal' : 'numeric'}
      parse={(text) => parseNumber(text.replace(field.suffix ?? '', '').trim())}
      print={String}
      {...field}
    />
  );
}
