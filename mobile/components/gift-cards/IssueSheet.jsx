import { giftCardInput } from '@curbloop/domain/schemas/rewards';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useZodForm } from '../../hooks/ui';
import { FormSheet, Row, TextField } from '../ui';
import { AmountField } from './AmountField';

const BLANK = {
  kind: 'digital',
  initialCents: 2500,
  recipientEmail: '',
  recipientName: '',
  senderName: '',
  message: '',
};

export function IssueSheet(sheet) {
  const { t } = useTranslation();
  const form = useZodForm(giftCardInput, BLANK);

  const { control } = form;
  const email = useWatch({ control, name: 'recipientEmail' });

  // These are other people's details, which the browser can't know.
  const field = (name) => ({ control, name, autoComplete: 'off' });

  return (
    <FormSheet
      {...sheet}
      title={t('Send a gift card')}
      subtitle={t('Take payment first: this charges nobody.')}
      form={form}
      submitLabel={email ? t('Issue and email') : t('Issue')}
    >
      <AmountField control={control} label={t('Amount')} />
      <TextField
        {...field('recipientEmail')}
        kind="email"
        label={t("Recipient's email")}
        hint={t('Leave it empty to hand over the code yourself.')}
      />
      <Row align="start">
        <TextField
          {...field('recipientName')}
          flex
          kind="name"
          label={t('To (optional)')}
        />
        <TextField
          {...field('senderName')}
          flex
          kind="name"
          label={t('From (optional)')}
        />
      </Row>
      <TextField
        {...field('message')}
        multiline
        label={t('Message (optional)')}
      />
    </FormSheet>
  );
}
