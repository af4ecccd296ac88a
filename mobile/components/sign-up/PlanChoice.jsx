import {
  BILLING_MODES,
  countExtraBins,
  FREQUENCIES,
  priceFor,
} from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { ChoiceCard, Text } from '../ui';

function describeRhythm({ name, frequency, billingMode }, t) {
  if (frequency === 'one_time') return t('One visit, with no commitment');

  const often = t(FREQUENCIES[frequency].label);

  return [often !== name && often, t(BILLING_MODES[billingMode].label)]
    .filter(Boolean)
    .join('\n');
}

export function PlanChoice({ plan, bins, format, ...choice }) {
  const { t } = useTranslation();
  const isOnce = plan.frequency === 'one_time';

  return (
    <ChoiceCard
      {...choice}
      title={plan.name}
      hint={describeRhythm(plan, t)}
      value={format.price(priceFor(plan, bins))}
      valueHint={isOnce ? t('once') : t(BILLING_MODES[plan.billingMode].unit)}
    >
      {countExtraBins(plan, bins) > 0 && plan.extraBinCents > 0 && (
        <Text variant="caption" tone="brand">
          {t('{{count}} bins included, {{price}} per extra', {
            count: plan.binsIncluded,
            price: format.price(plan.extraBinCents),
            defaultValue_one: '{{count}} bin included, {{price}} per extra',
          })}
        </Text>
      )}
    </ChoiceCard>
  );
}
