import { describeSkipReason } from '@curbloop/domain/schedule/jobs';
import { skipInput } from '@curbloop/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';

import {
  ChipsField,
  FormSheet,
  QueryState,
  TextField,
} from '../../../components/ui';
import { useFormat } from '../../../hooks/data';
import { useSkipReasons } from '../../../hooks/schedule';
import { useZodForm } from '../../../hooks/ui';

export function SkipSheet({ takesNote, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = useSkipReasons();
  const form = useZodForm(skipInput, { reason: '', note: '' });

  function toOption({ label, feeCents }) {
    const reason = describeSkipReason(label, t);

    return {
      value: label,
      label: feeCents
        ? t('{{reason}} ({{fee}} fee)', { reason, fee: format.price(feeCents) })
        : reason,
    };
  }

  return (
    <FormSheet
      title={t('Skip')}
      form={form}
      submitLabel={t('Skip and notify')}
      {...sheet}
    >
      <QueryState query={reasons} compact>
        {({ items }) => (
          <ChipsField
            control={form.control}
            name="reason"
            label={t('Reason')}
            hint={t('The customer reads this in their notice.')}
            options={items.map(toOption)}
          />
        )}
      </QueryState>

      {takesNote && (
        <TextField
          multiline
          control={form.control}
          name="note"
          label={t('Note for the team (optional)')}
        />
      )}
    </FormSheet>
  );
}
