import { countSheets } from '@curbloop/domain/rewards/gift-card-sheets';
import { CARDS_A_SHEET } from '@curbloop/domain/rewards/gift-cards';
import { giftBatchInput } from '@curbloop/domain/schemas/rewards';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, NumberField, SwitchField, TextField } from '../ui';
import { AmountField } from './AmountField';

const BLANK = {
  name: '',
  initialCents: 2500,
  count: CARDS_A_SHEET,
  startsInactive: true,
};

export function BatchSheet(sheet) {
  const { t } = useTranslation();
  const form = useZodForm(giftBatchInput, BLANK);

  const { control } = form;
  const { count, startsInactive } = useWatch({ control });

  return (
    <FormSheet
      {...sheet}
      title={t('New batch')}
      subtitle={t('Ten cards fit a sheet of Avery 5371 business cards.')}
      form={form}
      submitLabel={t('Make the cards')}
    >
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        placeholder={t('Spring fair')}
      />
      <AmountField control={control} label={t('Amount on each card')} />
      <NumberField
        control={control}
        name="count"
        label={t('Number of cards')}
        hint={t('Prints on {{count}} sheets', {
          count: countSheets(count > 0 ? count : 1),
          defaultValue_one: 'Prints on {{count}} sheet',
        })}
      />
      <SwitchField
        control={control}
        name="startsInactive"
        icon="lock-outline"
        label={t('Activate each card when sold')}
        hint={
          startsInactive
            ? t('A lost or stolen card is worth nothing.')
            : t('Anyone who holds a card can use it at once.')
        }
      />
    </FormSheet>
  );
}
