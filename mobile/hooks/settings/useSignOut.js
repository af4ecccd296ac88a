import { useTranslation } from 'react-i18next';

import { confirm } from '../../stores/feedback';
import { useOutbox } from '../../stores/outbox';
import { signOut } from '../../stores/session';

/** Signs out, after a question if some changes have not been sent. */
export function useSignOut() {
  const { t } = useTranslation();

  const agreesToLeave = (count) =>
    confirm({
      title: t('Sign out with unsent changes?'),
      message: t(
        '{{count}} changes will be sent when you next sign in on this device.',
        {
          count,
          defaultValue_one:
            '{{count}} change will be sent when you next sign in on this device.',
        },
      ),
      confirmLabel: t('Sign out'),
    });

  return async () => {
    const unsent = useOutbox
      .getState()
      .items.filter(({ status }) => status === 'waiting');

    if (unsent.length === 0 || (await agreesToLeave(unsent.length)))
      await signOut();
  };
}
