import { useTranslation } from 'react-i18next';

import { SelectField } from '../ui';

/** A menu for each of `useFilterFields`. `onChange` gets the part that changed. */
export function FilterFields({ fields, filter, onChange }) {
  const { t } = useTranslation();

  return fields
    .filter(({ options }) => options.length > 0)
    .map(({ name, label, options }) => (
      <SelectField
        key={name}
        label={label}
        options={[{ value: undefined, label: t('Any') }, ...options]}
        value={filter[name]}
        onChange={(value) => onChange({ [name]: value })}
      />
    ));
}
