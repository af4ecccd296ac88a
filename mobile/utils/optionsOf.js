/** A domain table of `{ value: { label } }` as a field's options. */
export const optionsOf = (table, t) =>
  Object.entries(table).map(([value, { label }]) => ({
    value,
    label: t(label),
  }));
