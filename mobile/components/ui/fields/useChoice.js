import { useTranslation } from 'react-i18next';

// Pickers may give a value back as text, so options are matched by their text.
const keyOf = (value) => String(value ?? '');

/** A select's `rows`, which start with its prompt until one is `chosen`. */
export function useChoice({ value, onChange, options, placeholder }) {
  const { t } = useTranslation();

  const rows = options.map((each) => ({ ...each, key: keyOf(each.value) }));
  const rowFor = (key) => rows.find((row) => row.key === key);
  const chosen = rowFor(keyOf(value));
  const prompt = placeholder ?? t('Choose one');

  function choose(key) {
    const row = rowFor(key);

    if (row) onChange(row.value);
  }

  return {
    rows: chosen ? rows : [{ key: '', label: prompt }, ...rows],
    chosen,
    prompt,
    choose,
  };
}
