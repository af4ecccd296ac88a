import { useTranslation } from 'react-i18next';

import { AuthPage } from '../../components/auth';
import {
  Avatar,
  Button,
  Form,
  PasswordField,
  Pill,
  QueryState,
  Row,
  Titles,
} from '../../components/ui';
import { useAcceptInvite, useInvite } from '../../hooks/auth';
import { useServerForm } from '../../hooks/ui';
import { openPath } from '../../stores/destination';
import { ROLE_LABELS } from '../../utils/roleLabels';

export function AcceptInvite({ route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const invite = useInvite(token);
  const signIn = useAcceptInvite();
  const form = useServerForm({ token, password: '' });

  if (invite.error?.isRefusal) {
    return (
      <AuthPage
        title={t('This invite no longer works')}
        subtitle={t(
          'If you have already accepted it, sign in. Otherwise ask the owner to send it again.',
        )}
        signIn={signIn}
      >
        <Button
          label={t('Go to sign in')}
          onPress={() => openPath('/', { replace: true })}
        />
      </AuthPage>
    );
  }

  const company = invite.data?.companyName;

  return (
    <AuthPage
      title={company ? t('Join {{company}}', { company }) : t('Join your team')}
      signIn={signIn}
    >
      <QueryState query={invite} compact>
        {({ name, email, role }) => (
          <Form
            form={form}
            onSubmit={signIn.submit}
            submitLabel={t('Join the team')}
          >
            <Row gap="md">
              <Avatar name={name} />
              <Titles
                title={name}
                hint={email}
                aside={<Pill label={t(ROLE_LABELS[role])} />}
              />
            </Row>

            <PasswordField
              control={form.control}
              name="password"
              label={t('Choose a password')}
              hint={t('At least 8 characters')}
              isNew
            />
          </Form>
        )}
      </QueryState>
    </AuthPage>
  );
}
