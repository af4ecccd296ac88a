import { useTranslation } from 'react-i18next';

import { TicketCard } from '../../components/help/TicketCard';
import {
  Card,
  CheckboxField,
  Form,
  QueryState,
  Screen,
  TextField,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useTicketLink } from '../../hooks/help/useTicketLink';
import { useServerForm } from '../../hooks/ui';

/** Where support's emailed link leads. Opening it changes nothing. */
export function AnswerTicket({ route }) {
  const { t } = useTranslation();
  const { query, answer } = useTicketLink(route.params);
  const format = useFormat(query.data?.timeZone);
  const form = useServerForm({ body: '', close: false });

  async function send(input) {
    await answer.mutateAsync(input);
    form.restart();
  }

  return (
    <Screen
      title={t('Support ticket')}
      subtitle={query.data?.companyName}
      onBack={null}
    >
      <QueryState query={query}>
        {(ticket) => (
          <>
            <TicketCard
              ticket={ticket}
              askerName={ticket.askerName}
              timeOf={format.dateTime}
            />

            <Card>
              <Form form={form} submitLabel={t('Send')} onSubmit={send}>
                <TextField
                  multiline
                  control={form.control}
                  name="body"
                  label={t('Your answer')}
                />

                {ticket.status === 'open' && (
                  <CheckboxField
                    control={form.control}
                    name="close"
                    label={t('Close this ticket')}
                  />
                )}
              </Form>
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
