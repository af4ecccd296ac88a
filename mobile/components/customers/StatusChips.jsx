import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { useTranslation } from 'react-i18next';

import { optionsOf } from '../../utils/optionsOf';
import { Chips } from '../ui';

export function StatusChips({ counts, value, onChange }) {
  const { t } = useTranslation();

  const statuses = optionsOf(CUSTOMER_STATUSES, t).map((option) => ({
    ...option,
    count: counts && (counts[option.value] ?? 0),
  }));

  return (
    <Chips
      label={t('Status')}
      options={[{ value: undefined, label: t('All') }, ...statuses]}
      value={value}
      onChange={onChange}
    />
  );
}
