import { useTranslation } from 'react-i18next';

import { Button, Card, ProgressBar, Text } from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useInviteImported } from '../../hooks/imports';
import { useConfirm } from '../../hooks/ui';

export function CardRequestCard({ record, isOwner }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const invite = useInviteImported();
  const { withCard, withoutCard, withoutEmail, invitedAt } = record;

  const progress = t('{{done}} of {{total}} have a card on file', {
    done: format.number(withCard),
    total: format.number(withCard + withoutCard),
  });

  async function send() {
    const agreed = await confirm({
      title: t('Ask {{count}} customers for a card?', {
        count: withoutCard,
        defaultValue_one: 'Ask {{count}} customer for a card?',
      }),
      message: t(
        "Each is told that you've moved, with a link that signs them in to add their card. Nobody gets it twice in a day.",
      ),
      confirmLabel: t('Send'),
    });

    if (agreed) invite.mutate(record.id);
  }

  return (
    <Card
      icon="credit-card-outline"
      title={progress}
      subtitle={
        invitedAt
          ? t('Last asked {{time}}', { time: format.dateTime(invitedAt) })
          : t('Nobody has been asked yet')
      }
    >
      <ProgressBar
        value={withCard}
        max={withCard + withoutCard}
        label={progress}
      />

      {withoutEmail > 0 && (
        <Text tone="muted">
          {t('{{count}} of the rest have no email, and may need a call.', {
            count: withoutEmail,
            defaultValue_one:
              '{{count}} of the rest has no email, and may need a call.',
          })}
        </Text>
      )}

      {isOwner && withoutCard > 0 && (
        <Button
          label={
            invitedAt
              ? t('Remind those without a card')
              : t('Ask them to add a card')
          }
          icon="send-outline"
          variant={invitedAt ? 'outline' : 'filled'}
          loading={invite.isPending}
          onPress={send}
        />
      )}
    </Card>
  );
}
