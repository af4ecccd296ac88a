import { dotted } from '@curbloop/domain/facts';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SkipReasonSheet } from '../../components/schedule';
import {
  ActionMenu,
  Button,
  ListRow,
  Menu,
  QueryState,
  Screen,
} from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useSaveSkipReasons, useSkipReasons } from '../../hooks/schedule';
import { useConfirm } from '../../hooks/ui';

export function SkipReasons() {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const query = useSkipReasons();
  const save = useSaveSkipReasons();
  const [editing, setEditing] = useState(null);

  const reasons = query.data?.items ?? [];
  const without = (reason) => reasons.filter((each) => each !== reason);

  const withEdit = (edited) =>
    editing.label
      ? reasons.map((each) => (each.label === editing.label ? edited : each))
      : [...reasons, edited];

  async function askToRemove(reason, name) {
    const agreed = await confirm({
      title: t('Remove {{name}}?', { name }),
      message: t('Drivers can no longer pick it. Past visits keep it.'),
      confirmLabel: t('Remove'),
      danger: true,
    });

    if (agreed) save.mutate(without(reason));
  }

  function renderReason(reason, index) {
    const name = describeSkipReason(reason.label, t);

    const actions = [
      {
        label: t('Edit'),
        icon: 'pencil-outline',
        onPress: () => setEditing(reason),
      },
      index > 0 && {
        label: t('Move to the top'),
        icon: 'arrow-collapse-up',
        onPress: () => save.mutate([reason, ...without(reason)]),
      },
      reasons.length > 1 && {
        label: t('Remove'),
        icon: 'trash-can-outline',
        danger: true,
        onPress: () => askToRemove(reason, name),
      },
    ];

    return (
      <ListRow
        key={reason.label}
        icon={reason.photoRequired ? 'camera-outline' : 'debug-step-over'}
        tone={reason.feeCents ? 'warning' : 'brand'}
        title={name}
        hint={dotted(
          reason.feeCents
            ? t('{{fee}} fee', { fee: format.money(reason.feeCents) })
            : t('No fee'),
          reason.photoRequired && t('Photo required'),
        )}
        onPress={() => setEditing(reason)}
        action={
          <ActionMenu
            label={t('Actions for {{name}}', { name })}
            title={name}
            actions={actions}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('Skip reasons')}
      subtitle={t("What a driver picks when bins can't be cleaned")}
    >
      <QueryState query={query}>
        <Menu>{reasons.map(renderReason)}</Menu>

        <Button
          variant="outline"
          icon="plus"
          label={t('Add a reason')}
          onPress={() => setEditing({})}
        />
      </QueryState>

      {editing && (
        <SkipReasonSheet
          reason={editing}
          onSubmit={(edited) => save.mutateAsync(withEdit(edited))}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
