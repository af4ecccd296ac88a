import { ticketInput } from '@curbloop/domain/schemas/support';
import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../components/ui';
import { useOpenTicket } from '../../hooks/help';
import { useZodForm } from '../../hooks/ui';

export function TicketSheet(sheet) {
  const { t } = useTranslation();
  const open = useOpenTicket();
  const form = useZodForm(ticketInput, { subject: '', body: '' });

  return (
    <FormSheet
      title={t('Open a ticket')}
      subtitle={t('Support gets it with your name and email.')}
      form={form}
      submitLabel={t('Send to support')}
      onSubmit={open.mutateAsync}
      {...sheet}
    >
      <TextField control={form.control} name="subject" label={t('Subject')} />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('What happened?')}
        hint={t('Leave out passwords and card numbers.')}
      />
    </FormSheet>
  );
}
