import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { enrollmentApi } from '../../services/api/enrollment';
import { useAction } from '../data';
import { useConfirm } from '../ui';

export const useWaitlist = () =>
  useQuery({
    queryKey: ['customers', 'waitlist'],
    queryFn: enrollmentApi.waitlist,
  });

/** "4 people in 30316, 30317", as the values of a sentence. */
export const describeAreas = (areas) => ({
  count: areas.reduce((total, { invitable }) => total + invitable, 0),
  postcodes: areas.map(({ postcode }) => postcode).join(', '),
});

/** Asks first, and then invites those waiting in these rows of the waitlist. */
export function useInviteWaitlist() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const invite = useAction(enrollmentApi.invite, {
    refetch: ['customers'],
    done: ({ invited, withoutEmail }) =>
      withoutEmail > 0
        ? t('Invited {{invited}}. Call the {{withoutEmail}} with no email.', {
            invited,
            withoutEmail,
          })
        : t('Invited {{count}} people', {
            count: invited,
            defaultValue_one: 'Invited {{count}} person',
          }),
  });

  return async (areas) => {
    const agreed = await confirm({
      title: t('Invite {{count}} people in {{postcodes}}?', {
        ...describeAreas(areas),
        defaultValue_one: 'Invite {{count}} person in {{postcodes}}?',
      }),
      message: t(
        'Each gets a sign-up link with their details already filled in.',
      ),
      confirmLabel: t('Send invitations'),
    });

    if (agreed) invite.mutate(areas.map(({ postcode }) => postcode));
  };
}
