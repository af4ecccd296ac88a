import { useTranslation } from 'react-i18next';

import { useAfterClosing, useDisclosure } from '../../../hooks/ui';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../display/ListRow';
import { Menu } from '../display/Menu';
import { Sheet } from './Sheet';

/** A list of actions that closes itself before it runs the chosen one. */
export function ActionSheet({ actions, onClose, children, ...sheet }) {
  const { afterClosing, onDismiss } = useAfterClosing();

  function choose(action) {
    onClose();
    afterClosing(action.onPress);
  }

  return (
    <Sheet {...sheet} size="small" onClose={onClose} onDismiss={onDismiss}>
      {children}

      <Menu plain>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            hint={action.hint}
            icon={action.icon}
            danger={action.danger}
            disabled={action.disabled}
            chevron={false}
            onPress={() => choose(action)}
          />
        ))}
      </Menu>
    </Sheet>
  );
}

export function ActionMenu({
  label,
  title,
  icon = 'dots-vertical',
  actions,
  ...button
}) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const name = label ?? t('More actions');

  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        {...button}
        icon={icon}
        label={name}
        aria-haspopup="dialog"
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.visible}
        onClose={menu.close}
        title={title ?? name}
        actions={actions}
      />
    </>
  );
}
