import { useTranslation } from 'react-i18next';

import { PeopleList, Quote } from '../../../components/messages';
import { Button, Sheet } from '../../../components/ui';
import { useFormat } from '../../../hooks/data';
import { useRemind, useTeam } from '../../../hooks/messages';

export function AcknowledgementsSheet({ message, visible, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const remind = useRemind();

  const { awaitingIds, acknowledgedIds, details } = message;
  const among = (ids) => team.filter(({ userId }) => ids.includes(userId));

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('Who has acknowledged')}
      subtitle={
        details?.remindedAt &&
        t('Last reminded {{time}}', {
          time: format.dateTime(details.remindedAt),
        })
      }
      footer={
        awaitingIds.length > 0 && (
          <Button
            icon="bell-ring-outline"
            label={t('Remind {{count}} people', {
              count: awaitingIds.length,
              defaultValue_one: 'Remind {{count}} person',
            })}
            loading={remind.isPending}
            onPress={() => remind.mutate(message.id)}
          />
        )
      }
    >
      <Quote message={message} />
      <PeopleList title={t('Not yet')} people={among(awaitingIds)} />
      <PeopleList title={t('Acknowledged')} people={among(acknowledgedIds)} />
    </Sheet>
  );
}
