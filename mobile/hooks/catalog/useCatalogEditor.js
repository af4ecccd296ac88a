import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../data';
import { useConfirm } from '../ui';
import { useAddSheet } from './useAddSheet';

const NEW_RECORD = {};

/** What can be done with a `kind`, `plan` or `zone`. Staff may only look. */
export function useCatalogEditor({ kind, save, archiveMessage, moreActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOwner = useMe().role === 'owner';
  const addSheet = useAddSheet(kind);
  const [opened, setOpened] = useState(null);
  const editing = addSheet.visible ? NEW_RECORD : opened;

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
      onPress: () => setOpened(record),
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
          navigation.navigate('Customers', { [`${kind}Id`]: record.id }),
      },
    ];

    return { actions, onPress: actions[0].onPress };
  }

  return {
    editing,
    rowProps,

    addAction: (label) =>
      isOwner ? { label, onPress: addSheet.open } : undefined,

    sheetProps: {
      onSubmit: (values) => save.mutateAsync({ ...values, id: editing.id }),
      onClose: addSheet.visible ? addSheet.close : () => setOpened(null),
    },
  };
}
