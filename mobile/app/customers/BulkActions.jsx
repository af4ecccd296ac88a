import { tagChanges } from '@curbloop/domain/schemas/customers';
import { useTranslation } from 'react-i18next';

import { BulkBar, FormSheet, TagsField } from '../../components/ui';
import {
  useChangeTags,
  useExportCustomers,
  useTagNames,
} from '../../hooks/customers';
import { useDisclosure, useZodForm } from '../../hooks/ui';
import { MessageCustomersSheet } from '../messages/MessageCustomersSheet';

function TagSheet({ selection, onClose }) {
  const { t } = useTranslation();
  const known = useTagNames();
  const changeTags = useChangeTags();
  const form = useZodForm(tagChanges, { add: [], remove: [] });

  async function save(changes) {
    await changeTags.mutateAsync({ ...selection.request, ...changes });
    selection.finish();
  }

  return (
    <FormSheet
      title={t('Tag {{count}} customers', {
        count: selection.count,
        defaultValue_one: 'Tag {{count}} customer',
      })}
      form={form}
      submitLabel={t('Save tags')}
      onSubmit={save}
      onClose={onClose}
    >
      <TagsField
        control={form.control}
        name="add"
        label={t('Tags to add')}
        suggestions={known}
      />

      {known.length > 0 && (
        <TagsField
          control={form.control}
          name="remove"
          label={t('Tags to remove')}
          suggestions={known}
        />
      )}
    </FormSheet>
  );
}

export function BulkActions({ selection }) {
  const { t } = useTranslation();
  const exportCustomers = useExportCustomers();
  const tagSheet = useDisclosure();
  const messageSheet = useDisclosure();

  const actions = [
    {
      label: t('Tag', { context: 'verb' }),
      icon: 'label-outline',
      onPress: tagSheet.open,
    },
    {
      label: t('Message'),
      icon: 'message-outline',
      onPress: messageSheet.open,
    },
    {
      label: t('Export'),
      icon: 'tray-arrow-down',
      loading: exportCustomers.isPending,
      onPress: () => exportCustomers.mutate(selection.request),
    },
  ];

  return (
    <>
      <BulkBar
        count={selection.count}
        actions={actions.map((action) => ({
          ...action,
          disabled: selection.count === 0,
        }))}
        onClear={selection.finish}
      />

      {tagSheet.visible && (
        <TagSheet selection={selection} onClose={tagSheet.close} />
      )}

      <MessageCustomersSheet
        {...selection.request}
        visible={messageSheet.visible}
        count={selection.count}
        onSent={selection.finish}
        onClose={messageSheet.close}
      />
    </>
  );
}
