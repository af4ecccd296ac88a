import { useTranslation } from 'react-i18next';

import { Button, Card, Row, SwitchField } from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useEarlyVisits } from '../../hooks/imports';
import { useConfirm } from '../../hooks/ui';

/** For the owner, until go-live has come and no invoice from before it waits. */
export function EarlyVisitsCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { summary, choose, bill, discard } = useEarlyVisits();

  if (!summary?.isBeforeGoLive && !summary?.count) return null;

  const { count, isHeld } = summary;
  const amount = format.money(summary.totalCents);

  async function billAll() {
    const agreed = await confirm({
      title: t('Bill {{amount}} now?', { amount }),
      message: t('Cards on file are charged. Everyone else gets an invoice.'),
      confirmLabel: t('Bill now'),
    });

    if (agreed) bill.mutate();
  }

  async function discardAll() {
    const agreed = await confirm({
      title: t('Discard {{amount}} of drafts?', { amount }),
      message: t('Do this if your old system has billed these visits.'),
      confirmLabel: t('Discard'),
      danger: true,
    });

    if (agreed) discard.mutate();
  }

  return (
    <Card
      icon="receipt-text-clock-outline"
      tone="warning"
      title={t('Visits before go-live')}
      subtitle={
        count > 0
          ? t('{{count}} drafts are waiting: {{amount}}', {
              count,
              amount,
              defaultValue_one: '{{count}} draft is waiting: {{amount}}',
            })
          : t('No drafts are waiting')
      }
    >
      <SwitchField
        label={t('Hold their invoices as drafts')}
        hint={t('Turn this off once your old system stops billing visits.')}
        value={choose.isPending ? choose.variables.isHeld : isHeld}
        onChange={(value) => choose.mutate({ isHeld: value })}
      />

      {count > 0 && (
        <Row>
          <Button
            flex
            variant="outline"
            label={t('Discard all')}
            loading={discard.isPending}
            onPress={discardAll}
          />
          <Button
            flex
            label={t('Bill all')}
            loading={bill.isPending}
            onPress={billAll}
          />
        </Row>
      )}
    </Card>
  );
}
