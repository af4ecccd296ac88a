import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { ROLE_LABELS } from '../../utils/roleLabels';
import { Avatar, ListRow, Menu, Sheet } from '../ui';

export function LoginChoice({ logins, isPending, choose, cancelChoice }) {
  const { t } = useTranslation();

  return (
    <Sheet
      size="small"
      title={t('Which account?')}
      subtitle={t('This email has more than one.')}
      onClose={cancelChoice}
    >
      <Menu plain>
        {logins.map(({ loginId, companyName, role, name }) => (
          <ListRow
            key={loginId}
            leading={<Avatar name={companyName} />}
            title={companyName}
            hint={dotted(t(ROLE_LABELS[role]), name)}
            disabled={isPending}
            onPress={() => choose(loginId)}
          />
        ))}
      </Menu>
    </Sheet>
  );
}
