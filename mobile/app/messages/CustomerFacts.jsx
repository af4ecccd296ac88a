import { useTranslation } from 'react-i18next';

import { Button, Row, Stack, Text } from '../../components/ui';
import { useCustomer } from '../../hooks/customers';
import { useFormat } from '../../hooks/data';
import { useSetNeedsReply } from '../../hooks/messages';
import { useLayout } from '../../hooks/ui';

const UNKNOWN = '–';

function Fact({ label, value = UNKNOWN, tone }) {
  return (
    <Stack gap="none">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="label" tone={tone}>
        {value}
      </Text>
    </Stack>
  );
}

/** What the office needs at hand while it answers a customer. */
export function CustomerFacts({ thread }) {
  const { t } = useTranslation();
  const format = useFormat();
  const customer = useCustomer(thread.customerId).data;
  const setNeedsReply = useSetNeedsReply();
  const { isNarrow } = useLayout();

  function nextVisit({ subscription }) {
    return subscription?.nextVisit
      ? format.dateLabel(subscription.nextVisit, 'medium')
      : t('None');
  }

  function balance({ owedCents, giftBalanceCents, creditBalanceCents }) {
    const creditCents = giftBalanceCents + creditBalanceCents;

    if (owedCents > 0)
      return t('Owes {{amount}}', { amount: format.money(owedCents) });

    return creditCents > 0
      ? t('{{amount}} credit', { amount: format.money(creditCents) })
      : t('Paid up');
  }

  return (
    <Row justify="between" gap="sm" wrap>
      <Row gap="lg">
        <Fact label={t('Next visit')} value={customer && nextVisit(customer)} />
        <Fact
          label={t('Balance')}
          value={customer && balance(customer)}
          tone={customer?.owedCents > 0 ? 'error' : undefined}
        />
      </Row>

      {thread.needsReply && !isNarrow && (
        <Button
          size="small"
          variant="outline"
          label={t('No reply needed')}
          disabled={setNeedsReply.isPending}
          onPress={() => setNeedsReply.mutate({ id: thread.id, on: false })}
        />
      )}
    </Row>
  );
}
