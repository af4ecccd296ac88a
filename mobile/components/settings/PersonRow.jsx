import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/ui';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { ActionMenu, Avatar, ListRow, Pill, Row } from '../ui';

const ROLE_TONES = { owner: 'violet', staff: 'info', driver: 'brand' };

/** A member of the team, or someone invited to it. */
export function PersonRow({ person, actions, onPress }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { name, email, role, truckName, onShift } = person;

  return (
    <ListRow
      leading={!isNarrow && <Avatar name={name} online={onShift} />}
      title={name}
      hint={email}
      onPress={onPress}
      action={
        <ActionMenu
          label={t('Actions for {{name}}', { name })}
          title={name}
          actions={actions}
        />
      }
    >
      <Row gap="xs" wrap>
        <Pill label={t(ROLE_LABELS[role])} tone={ROLE_TONES[role]} />
        {truckName && (
          <Pill label={truckName} tone="muted" icon="truck-outline" />
        )}
        {onShift && <Pill label={t('On shift')} tone="success" />}
      </Row>
    </ListRow>
  );
}
