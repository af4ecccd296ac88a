import { BILLING_MODES, describeBins } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { ListRow } from '../ui';

export function PlanRow({ subscription, bins, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListRow
      icon="tag-outline"
      title={subscription.planName}
      hint={describeBins(bins, t)}
      value={format.price(subscription.totalCents)}
      valueHint={t(BILLING_MODES[subscription.billingMode].unit)}
      onPress={onPress}
    />
  );
}
