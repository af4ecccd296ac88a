import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { ROLE_LABELS } from '../../utils/roleLabels';
import { Avatar, ListRow } from '../ui';

export function ProfileRow({ me, onPress }) {
  const { t } = useTranslation();

  return (
    <ListRow
      card
      chevron
      lines={2}
      leading={<Avatar name={me.name} size={52} />}
      title={me.name}
      hint={dotted(t(ROLE_LABELS[me.role]), me.email)}
      onPress={onPress}
    />
  );
}
