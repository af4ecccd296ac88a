import { isServed } from '@curbloop/domain/customers';
import { priceFor } from '@curbloop/domain/plans';
import { binChange } from '@curbloop/domain/schemas/portal';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BinsField } from '../../../components/customers';
import { BinPrice } from '../../../components/portal';
import { FormSheet } from '../../../components/ui';
import { useChangeBins } from '../../../hooks/portal';
import { useZodForm } from '../../../hooks/ui';

export function BinsSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const change = useChangeBins();
  const form = useZodForm(binChange, { bins: customer.bins });
  const bins = useWatch({ control: form.control, name: 'bins' });

  const subscription = isServed(customer) && customer.subscription;
  const quotedCents = subscription ? priceFor(subscription, bins) : undefined;

  return (
    <FormSheet
      title={t('Your bins')}
      subtitle={t('How many should we clean?')}
      form={form}
      onSubmit={(input) => change.mutateAsync({ ...input, quotedCents })}
      onClose={onClose}
    >
      <BinsField control={form.control} name="bins" />
      {subscription && <BinPrice subscription={subscription} bins={bins} />}
    </FormSheet>
  );
}
