import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../data';
import { useConfirm } from '../ui';

/**
 * What can be done with plans or with zones. `filter` is the customer list's
 * parameter for one of them. Staff may only look.
 */
export function useCatalogEditor({
  save,
  filter,
  archiveMessage,
  moreActions,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwner = useMe().role === 'owner';
  const [editing, setEditing] = useState(null);

  async function archive({ id, name }) {
    const agreed = await confirm({
      title: t('Archive {{name}}?', { name }),
      message: archiveMessage,
      confirmLabel: t('Archive'),
    });

    if (agreed) save.mutate({ id, archived: true });
  }

  const ownerActions = (record) => [
    {
      label: t('Edit'),
      icon: 'pencil-outline',
      onPress: () => setEditing(record),
    },
    ...(moreActions?.(record) ?? []),
    record.archived
      ? {
          label: t('Restore'),
          icon: 'archive-arrow-up-outline',
          onPress: () => save.mutate({ id: record.id, archived: false }),
        }
      : {
          label: t('Archive'),
          icon: 'archive-outline',
          onPress: () => archive(record),
        },
  ];

  function rowProps(record) {
    const actions = [
      ...(isOwner ? ownerActions(record) : []),
      {
        label: t('See customers'),
        icon: 'account-group-outline',
        onPress: () =>
          navigation.navigate('Customers', { [filter]: record.id }),
      },
    ];

    return { actions, onPress: actions[0].onPress };
  }

  return {
    editing,
    rowProps,

    addAction: (label) =>
      isOwner ? { label, onPress: () => setEditing({}) } : undefined,

    sheetProps: {
      onSubmit: (values) => save.mutateAsync({ ...values, id: editing.id }),
      onClose: () => setEditing(null),
    },
  };
}
