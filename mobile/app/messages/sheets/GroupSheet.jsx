import { groupInput } from '@curbloop/domain/schemas/messaging';
import { useTranslation } from 'react-i18next';

import { ChipsField, FormSheet, TextField } from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useSaveGroup, useTeam } from '../../../hooks/messages';
import { useAfterClosing, useZodForm } from '../../../hooks/ui';

/** Starts a group, or changes the one given as `thread`. */
export function GroupSheet({ thread, onSaved, visible, onClose }) {
  const { t } = useTranslation();
  const { memberId } = useMe();
  const others = useTeam().filter(({ id }) => id !== memberId);
  const saveGroup = useSaveGroup();
  const { afterClosing, onDismiss } = useAfterClosing();

  const form = useZodForm(groupInput, {
    name: thread?.name ?? '',
    memberIds: others
      .filter(({ userId }) => thread?.participantIds.includes(userId))
      .map(({ id }) => id),
  });

  async function save(values) {
    const saved = await saveGroup.mutateAsync({ ...values, id: thread?.id });

    if (onSaved) afterClosing(() => onSaved(saved));
  }

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      onDismiss={onDismiss}
      title={thread ? t('Edit the group') : t('New group')}
      submitLabel={thread ? t('Save') : t('Start the group')}
      form={form}
      onSubmit={save}
    >
      <TextField control={form.control} name="name" label={t('Group name')} />
      <ChipsField
        control={form.control}
        name="memberIds"
        multiple
        label={t('Who is in it with you')}
        hint={t('Anyone you add can read its earlier messages.')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormSheet>
  );
}
