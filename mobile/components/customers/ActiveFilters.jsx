import { useTranslation } from 'react-i18next';

import { Chip, Row } from '../ui';

/** The filters in force, each of which a press removes. */
export function ActiveFilters({ fields, filter, onChange }) {
  const { t } = useTranslation();

  const active = fields.filter(({ name }) => filter[name]);

  if (active.length === 0) return null;

  return (
    <Row wrap gap="sm" style={{ rowGap: 0, marginVertical: -4 }}>
      {active.map(({ name, label, icon, options }) => {
        const chosen =
          options.find(({ value }) => value === filter[name])?.label ?? label;

        return (
          <Chip
            key={name}
            selected
            icon={icon}
            label={chosen}
            trailingIcon="close"
            aria-label={t('Remove the filter {{name}}', { name: chosen })}
            onPress={() => onChange({ [name]: undefined })}
          />
        );
      })}
    </Row>
  );
}
