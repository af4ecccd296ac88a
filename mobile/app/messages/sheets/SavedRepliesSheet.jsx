import { NAME_FIELD } from '@curbloop/domain/messaging/messages';
import { savedReplyInput } from '@curbloop/domain/schemas/messaging';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FormSheet,
  IconButton,
  ListRow,
  Menu,
  QueryState,
  Sheet,
  TextField,
} from '../../../components/ui';
import {
  useRemoveReply,
  useSavedReplies,
  useSaveReply,
} from '../../../hooks/messages';
import { useConfirm, useZodForm } from '../../../hooks/ui';

function ReplyEditor({ reply: { id, title = '', text = '' }, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveReply = useSaveReply();
  const removeReply = useRemoveReply();
  const form = useZodForm(savedReplyInput, { title, text });

  async function remove() {
    const isSure = await confirm({
      title: t('Delete this saved reply?'),
      confirmLabel: t('Delete'),
      danger: true,
    });

    if (isSure) removeReply.mutate(id, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={id ? t('Edit a saved reply') : t('New saved reply')}
      form={form}
      onSubmit={(values) => saveReply.mutateAsync({ ...values, id })}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('Name')} />
      <TextField
        control={form.control}
        name="text"
        multiline
        label={t('Reply', { context: 'noun' })}
        hint={t("{{field}} becomes the customer's first name.", {
          field: NAME_FIELD,
        })}
      />

      {!!id && (
        <Button variant="dangerQuiet" label={t('Delete')} onPress={remove} />
      )}
    </FormSheet>
  );
}

/** `personalize` shows a reply as it will go out, and `onPick` gets that. */
export function SavedRepliesSheet({
  personalize = String,
  draft,
  onPick,
  visible,
  onClose,
}) {
  const { t } = useTranslation();
  const replies = useSavedReplies();
  const [edited, setEdited] = useState(null);

  function pick({ text }) {
    onClose();
    onPick(personalize(text));
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('Saved replies')}
      footer={
        <Button
          variant="tinted"
          icon="plus"
          label={t('New saved reply')}
          onPress={() => setEdited({ text: draft })}
        />
      }
    >
      <QueryState query={replies} compact>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              compact
              icon="lightning-bolt-outline"
              title={t('No saved replies')}
              message={t('Save the answers that you give most often.')}
            />
          ) : (
            <Menu plain>
              {items.map((reply) => (
                <ListRow
                  key={reply.id}
                  title={reply.title}
                  hint={personalize(reply.text)}
                  lines={2}
                  onPress={() => pick(reply)}
                  action={
                    <IconButton
                      icon="pencil-outline"
                      label={t('Edit {{name}}', { name: reply.title })}
                      onPress={() => setEdited(reply)}
                    />
                  }
                />
              ))}
            </Menu>
          )
        }
      </QueryState>

      {edited && <ReplyEditor reply={edited} onClose={() => setEdited(null)} />}
    </Sheet>
  );
}
