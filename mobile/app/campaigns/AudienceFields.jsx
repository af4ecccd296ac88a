import { SERVED_STATUSES } from '@curbloop/domain/customers';

import { FilterFields } from '../../components/customers';
import { Grid } from '../../components/ui';
import { useFilterFields } from '../../hooks/customers';

const ONLY_FOR = { planId: SERVED_STATUSES, cancelReason: ['cancelled'] };

const suits = (status, name) =>
  !status || !ONLY_FOR[name] || ONLY_FOR[name].includes(status);

/** Without the conditions that nobody in this status could meet. */
export const filterFor = (status, filter) =>
  Object.fromEntries(
    Object.entries(filter).filter(([name]) => suits(status, name)),
  );

/** The menus that narrow down those who have a status. */
export function AudienceFields({ status, filter, onChange }) {
  const fields = useFilterFields(filter).filter(
    ({ name, options }) => options.length > 0 && suits(status, name),
  );

  return (
    <Grid minWidth={130} maxColumns={2}>
      {fields.map((field) => (
        <FilterFields
          key={field.name}
          fields={[field]}
          filter={filter}
          onChange={(change) => onChange({ ...filter, ...change })}
        />
      ))}
    </Grid>
  );
}
