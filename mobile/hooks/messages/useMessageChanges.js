import { msg } from '@curbloop/domain/language';
import { useTranslation } from 'react-i18next';

import { changeRequest, messagesApi } from '../../services/api/messages';
import { haptics } from '../../services/device/haptics';
import { toast } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { newId } from '../../utils/newId';
import { useAction, useMe } from '../data';

const LABELS = {
  edit: msg('Edit a message'),
  delete: msg('Delete a message'),
  react: msg('React to a message'),
  pin: msg('Pin or unpin a message'),
  acknowledge: msg('Acknowledge an announcement'),
};

/** Changes that show at once, and wait in the outbox if need be. */
export function useMessageChanges() {
  const { t } = useTranslation();
  const { userId } = useMe();

  function queue(kind, message, body) {
    haptics.tick();

    return outbox
      .add({ ...changeRequest(kind, message, body), label: t(LABELS[kind]) })
      .catch(toast.error);
  }

  return {
    edit: (message, text) => queue('edit', message, { text }),
    remove: (message) => queue('delete', message),
    acknowledge: (message) => queue('acknowledge', message),
    togglePin: (message) => queue('pin', message, { on: !message.pinnedAt }),
    toggleReaction: (message, reaction) =>
      queue('react', message, {
        reaction,
        on: !message.reactions[reaction]?.includes(userId),
      }),

    sendAgain: ({ unsent }) => outbox.retry(unsent.id),
    discard: ({ unsent }) => outbox.discard(unsent.id),

    async sendWithoutPhoto({ unsent }) {
      await outbox.add({
        ...unsent,
        id: newId(),
        photos: [],
        error: undefined,
      });
      await outbox.discard(unsent.id);
      await outbox.sendNow();
    },
  };
}

export const useRetryMessage = () =>
  useAction(messagesApi.retry, { refetch: ['messages'] });
