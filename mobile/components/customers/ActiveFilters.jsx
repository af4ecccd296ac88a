import { AppliedFilter } from '../lists';
import { Row } from '../ui';

/** The filters in force, each of which a press removes. */
export function ActiveFilters({ fields, filter, onChange }) {
  const active = fields.filter(({ name }) => filter[name]);

  if (active.length === 0) return null;

  return (
    <Row wrap gap="sm" style={{ rowGap: 0, marginVertical: -4 }}>
      {active.map(({ name, label, icon, options }) => {
        const chosen =
          options.find(({ value }) => value === filter[name])?.label ?? label;

        return (
          <AppliedFilter
            key={name}
            icon={icon}
            label={chosen}
            onRemove={() => onChange({ [name]: undefined })}
          />
        );
      })}
    </Row>
  );
}
