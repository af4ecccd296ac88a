import {
  COMMON_FIELDS,
  commonValues,
  renderTemplate,
  templateProblem,
} from '@curbloop/domain/notices/templates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useFormField } from '../../hooks/ui';
import {
  Banner,
  Card,
  Chip,
  Columns,
  Field,
  Row,
  Segmented,
  Stack,
  TextField,
} from '../ui';
import { EmailPreview, TextLength, TextPreview } from './MessagePreview';
import { useInsertion } from './useInsertion';

const SAMPLE_CUSTOMER = { name: 'Alex Rivera', address: '418 Maple Ave' };
const BOTH_CHANNELS = ['email', 'sms'];
const TALL = { minHeight: 190 };

function FieldChips({ fields, onInsert }) {
  const { t } = useTranslation();

  return (
    <Field label={t('Insert a field')}>
      <Row wrap gap="xs">
        {Object.entries({ ...fields, ...COMMON_FIELDS }).map(
          ([name, label]) => (
            <Chip
              key={name}
              icon="plus"
              label={t(label)}
              onPress={() => onInsert(`{{${name}}}`)}
            />
          ),
        )}
      </Row>
    </Field>
  );
}

/**
 * A form's message fields, beside a live preview. `fields` has a label by name
 * and `sample` a value by name. `channels` holds `email`, `sms` or both, and
 * `asText` gives a filled-in body as it would be texted. Children go under it,
 * and `underPreview` under the preview.
 */
export function TemplateEditor({
  control,
  bodyName = 'body',
  company,
  fields = {},
  sample,
  action,
  channels = BOTH_CHANNELS,
  asText = String,
  underPreview,
  children,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const subject = useFormField(control, 'subject');
  const body = useFormField(control, bodyName);
  const [chosen, setChosen] = useState(null);

  const isEmail = channels.includes('email');
  const shown = channels.includes(chosen) ? chosen : channels[0];
  const { track, insert } = useInsertion(
    isEmail ? { body, subject } : { body },
  );

  const values = {
    ...commonValues(SAMPLE_CUSTOMER, company, format),
    ...sample,
  };
  const fill = ({ value }) => renderTemplate(value ?? '', values);
  const problemIn = ({ value }) => templateProblem(value ?? '', fields);
  const problem = problemIn(body) ?? (isEmail ? problemIn(subject) : null);

  return (
    <Columns weights={[6, 5]}>
      <Card gap="lg">
        {isEmail && <TextField {...track('subject')} label={t('Subject')} />}

        <Stack gap="sm">
          <TextField
            {...track('body')}
            label={t('Message')}
            multiline
            style={TALL}
          />
          {channels.includes('sms') && !problem && (
            <TextLength text={asText(fill(body))} />
          )}
        </Stack>

        <FieldChips fields={fields} onInsert={insert} />
        {children}
      </Card>

      <Card title={t('Preview')} subtitle={t('With a sample customer')}>
        {channels.length > 1 && (
          <Segmented
            label={t('Preview as')}
            options={[
              { value: 'email', label: t('Email') },
              { value: 'sms', label: t('Text message') },
            ]}
            value={shown}
            onChange={setChosen}
          />
        )}

        {problem && (
          <Banner
            tone="warning"
            message={t(problem.message, { field: problem.field })}
          />
        )}
        {!problem && shown === 'sms' && (
          <TextPreview text={asText(fill(body))} />
        )}
        {!problem && shown === 'email' && (
          <EmailPreview
            sender={company.name}
            subject={fill(subject)}
            body={fill(body)}
            action={action}
          />
        )}

        {underPreview}
      </Card>
    </Columns>
  );
}
