import { useTranslation } from 'react-i18next';

import { Chip } from '../ui';

/** A filter in force, which a press removes. */
export function AppliedFilter({ label, icon, onRemove }) {
  const { t } = useTranslation();

  return (
    <Chip
      selected
      icon={icon}
      label={label}
      trailingIcon="close"
      aria-label={t('Remove the filter {{label}}', { label })}
      onPress={onRemove}
    />
  );
}
