import { withSender } from '@curbloop/domain/notices/texts';
import { messageWording } from '@curbloop/domain/schemas/notifications';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateEditor } from '../../components/notifications';
import {
  Banner,
  Button,
  Card,
  Chips,
  EmptyState,
  QueryState,
  Row,
  Screen,
  SwitchField,
} from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useLeaveGuard } from '../../hooks/navigation';
import {
  useAutomaticMessages,
  useMessageSwitch,
  useRestoreMessage,
  useRewordMessage,
} from '../../hooks/notifications';
import {
  useAgreesToDiscard,
  useConfirm,
  useLayout,
  useZodForm,
} from '../../hooks/ui';
import { LANGUAGE_OPTIONS } from '../../localization';

// As long as a sign-in link, which is the longest that a text ends with.
const SAMPLE_PATH = `/link/${'x'.repeat(32)}`;

function wordingIn({ wordings }, language) {
  const { subject, body } = wordings[language];

  return { subject, body };
}

function Editor({ message }) {
  const { t } = useTranslation();
  const { company, services, appUrl } = useMe();
  const { isWide } = useLayout();
  const confirm = useConfirm();
  const agreesToDiscard = useAgreesToDiscard();
  const onOff = useMessageSwitch(message);
  const reword = useRewordMessage();
  const restore = useRestoreMessage();
  const [language, setLanguage] = useState('en');
  const form = useZodForm(messageWording, wordingIn(message, language));

  const { action, sample, isEdited } = message.wordings[language];
  const which = { kind: message.kind, language };
  const showSaved = (saved) => form.reset(wordingIn(saved, language));

  useLeaveGuard(form.isDirty);

  const asText = (body) =>
    withSender(body, company.name) +
    (action ? `\n${appUrl}${SAMPLE_PATH}` : '');

  const save = form.submit(async (wording) =>
    showSaved(await reword.mutateAsync({ ...which, ...wording })),
  );

  async function switchLanguage(next) {
    if (form.isDirty && !(await agreesToDiscard())) return;

    setLanguage(next);
    form.reset(wordingIn(message, next));
  }

  async function restoreStandard() {
    const agreed = await confirm({
      title: t('Go back to the standard wording?'),
      message: t('Your own wording in this language is deleted.'),
      confirmLabel: t('Restore'),
      danger: true,
    });

    if (agreed) restore.mutate(which, { onSuccess: showSaved });
  }

  return (
    <Screen
      title={message.title}
      width="wide"
      header={
        <Chips
          label={t("Customer's language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={switchLanguage}
        />
      }
      footer={
        <>
          {form.formError && <Banner tone="error" message={form.formError} />}

          <Row justify="end">
            {isEdited && (
              <Button
                variant="outline"
                label={t('Restore standard')}
                loading={restore.isPending}
                onPress={restoreStandard}
              />
            )}
            <Button
              label={t('Save')}
              flex={!isWide}
              disabled={!form.isDirty}
              loading={form.isSubmitting}
              onPress={save}
            />
          </Row>
        </>
      }
    >
      <Card>
        <SwitchField
          {...onOff}
          label={t('Send this message')}
          hint={message.when}
        />
      </Card>

      <TemplateEditor
        key={language}
        control={form.control}
        company={company}
        fields={message.fields}
        sample={sample}
        action={action}
        channels={services.sms ? undefined : ['email']}
        asText={asText}
      />
    </Screen>
  );
}

export function AutomaticMessage({ route }) {
  const { t } = useTranslation();
  const messages = useAutomaticMessages();
  const message = messages.data?.items.find(
    ({ kind }) => kind === route.params.kind,
  );

  if (message) return <Editor key={message.kind} message={message} />;

  return (
    <Screen title={t('Automatic message')}>
      <QueryState query={messages}>
        {() => (
          <EmptyState
            icon="email-search-outline"
            title={t("We couldn't find that")}
          />
        )}
      </QueryState>
    </Screen>
  );
}
