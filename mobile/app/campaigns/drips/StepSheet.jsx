import { linkValues, STEP_FIELDS } from '@curbloop/domain/campaigns/drips';
import { joinPath } from '@curbloop/domain/enrollment/signup';
import { withSender } from '@curbloop/domain/notices/texts';
import { stepInput } from '@curbloop/domain/schemas/campaigns';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CHANNEL_LOOKS } from '../../../components/campaigns';
import { TemplateEditor } from '../../../components/notifications';
import {
  Button,
  ChipsField,
  Columns,
  FormSheet,
  NumberField,
  Row,
  Text,
} from '../../../components/ui';
import { useSendTest, useUpdateCampaign } from '../../../hooks/campaigns';
import { useMe } from '../../../hooks/data';
import { useConfirm, useZodForm } from '../../../hooks/ui';
import { optionsOf } from '../../../utils/optionsOf';

export function StepSheet({ campaign, step, onClose }) {
  const { t } = useTranslation();
  const { company, services, appUrl } = useMe();
  const confirm = useConfirm();
  const update = useUpdateCampaign();
  const test = useSendTest();

  const form = useZodForm(stepInput, { ...step, subject: step.subject ?? '' });
  const { control } = form;
  const channel = useWatch({ control, name: 'channel' });

  const { id, steps, status } = campaign;
  const others = steps.filter((other) => other.id !== step.id);
  const isNew = others.length === steps.length;

  const channels = optionsOf(CHANNEL_LOOKS, t).filter(
    ({ value }) => services.sms || value === 'email' || value === step.channel,
  );

  const save = (edited) =>
    update.mutateAsync({
      id,
      steps: isNew
        ? [...steps, edited]
        : steps.map((old) => (old.id === edited.id ? edited : old)),
    });

  async function askToDelete() {
    const agreed = await confirm({
      title: t('Delete this step?'),
      confirmLabel: t('Delete'),
      danger: true,
    });

    if (agreed) update.mutate({ id, steps: others }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      size="large"
      title={isNew ? t('Add a step') : t('Edit step')}
      subtitle={
        status === 'active' && !isNew
          ? t('Nobody who has had it gets it again.')
          : null
      }
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <Columns weights={[6, 5]}>
        <ChipsField
          control={control}
          name="channel"
          label={t('Send as')}
          options={channels}
        />
        <NumberField
          control={control}
          name="delayDays"
          label={t('Days after it starts')}
          hint={t('0 sends it right away.')}
        />
      </Columns>

      <TemplateEditor
        control={control}
        bodyName="template"
        company={company}
        fields={STEP_FIELDS}
        sample={linkValues(appUrl + joinPath(company.slug), 'SAMPLE')}
        channels={[channel]}
        underPreview={
          <Button
            variant="tinted"
            size="small"
            icon="send-outline"
            label={t('Send me a test')}
            loading={test.isPending}
            onPress={form.handleSubmit((edited) => test.mutate(edited))}
          />
        }
        asText={(body) =>
          `${withSender(body, company.name)}\n${t('Reply STOP to opt out.')}`
        }
      >
        <Text variant="caption" tone="muted">
          {channel === 'sms'
            ? t(
                'Texts go only to people who agreed to them, Monday to Saturday from 10 am to 5 pm. One that greets a sign-up goes at once.',
              )
            : t(
                'Your postal address and an unsubscribe link are added at the end.',
              )}
        </Text>
      </TemplateEditor>

      {!isNew && (
        <Row>
          <Button
            variant="dangerQuiet"
            size="small"
            icon="trash-can-outline"
            label={t('Delete step')}
            onPress={askToDelete}
          />
        </Row>
      )}
    </FormSheet>
  );
}
