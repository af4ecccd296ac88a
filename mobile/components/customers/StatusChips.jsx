import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/ui';
import { optionsOf } from '../../utils/optionsOf';
import { Chips } from '../ui';

/** What fits on one line beside the search, on a laptop. */
const ROOM_IN_LETTERS = 36;

export function StatusChips({ counts, value, onChange }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  const statuses = optionsOf(CUSTOMER_STATUSES, t).map((option) => ({
    ...option,
    count: counts && (counts[option.value] ?? 0),
  }));
  const letters = statuses.map(({ label }) => label).join('').length;

  return (
    <Chips
      label={t('Status')}
      options={[{ value: undefined, label: t('All') }, ...statuses]}
      dense={isWide && letters > ROOM_IN_LETTERS}
      value={value}
      onChange={onChange}
    />
  );
}
