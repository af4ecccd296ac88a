import { replyInput } from '@curbloop/domain/schemas/support';
import { useTranslation } from 'react-i18next';

import { TicketCard } from '../../components/help';
import {
  Banner,
  Button,
  Card,
  Form,
  QueryState,
  Screen,
  TextField,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import {
  useCloseTicket,
  useReplyToTicket,
  useSupport,
  useTicket,
} from '../../hooks/help';
import { useLeaveGuard } from '../../hooks/navigation';
import { useZodForm } from '../../hooks/ui';

function ReplyForm({ ticket: { id, status } }) {
  const { t } = useTranslation();
  const reply = useReplyToTicket();
  const form = useZodForm(replyInput, { body: '' });

  useLeaveGuard(form.isDirty);

  async function send({ body }) {
    await reply.mutateAsync({ id, body });
    form.restart();
  }

  return (
    <Card>
      <Form
        form={form}
        submitLabel={
          status === 'open' ? t('Send reply') : t('Reply and reopen')
        }
        onSubmit={send}
      >
        <TextField
          multiline
          control={form.control}
          name="body"
          label={t('Your reply')}
        />
      </Form>
    </Card>
  );
}

export function Ticket({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useTicket(route.params.id);
  const support = useSupport().data;
  const close = useCloseTicket();

  return (
    <Screen title={t('Support ticket')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(ticket) => (
          <>
            {['failed', 'skipped'].includes(ticket.deliveryStatus) && (
              <Banner
                tone="error"
                message={t(
                  "Your last message didn't reach support. Reply to try again.",
                )}
              />
            )}

            <TicketCard
              ticket={ticket}
              askerName={t('You')}
              timeOf={format.dateTime}
            />

            {support?.takesTickets && <ReplyForm ticket={ticket} />}

            {ticket.status === 'open' && (
              <Button
                variant="quiet"
                icon="check"
                label={t('Close this ticket')}
                loading={close.isPending}
                onPress={() => close.mutate(ticket.id)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
