import { addressTo, NAME_FIELD } from '@curbloop/domain/messaging/messages';
import { bulkMessage } from '@curbloop/domain/schemas/messaging';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  FormSheet,
  Row,
  SwitchField,
  TextField,
} from '../../../components/ui';
import { useMe } from '../../../hooks/data';
import { useDisclosure, useFormField, useZodForm } from '../../../hooks/ui';
import { SavedRepliesSheet } from './SavedRepliesSheet';

/**
 * Writes to customers from outside their threads: to many, or to the one with
 * this `name`. A `textBarrier` says why the message can't also go by text.
 */
export function WriteSheet({ name, suggestion = '', textBarrier, ...sheet }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const replies = useDisclosure();

  const personalize = (text) => (name ? addressTo(text, name) : text);
  const form = useZodForm(bulkMessage, {
    text: personalize(suggestion),
    channel: services.sms && !textBarrier ? 'sms' : 'app',
  });
  const text = useFormField(form.control, 'text');
  const channel = useFormField(form.control, 'channel');

  return (
    <FormSheet {...sheet} form={form} submitLabel={t('Send')}>
      <TextField
        {...text}
        multiline
        label={t('Message')}
        hint={
          name
            ? undefined
            : t("{{field}} becomes each customer's first name.", {
                field: NAME_FIELD,
              })
        }
      />

      <Row>
        <Button
          size="small"
          variant="tinted"
          icon="lightning-bolt-outline"
          label={t('Saved replies')}
          onPress={replies.open}
        />
      </Row>

      {services.sms && !!textBarrier && (
        <Banner
          tone="muted"
          icon="cellphone-message"
          title={t("This won't go by text")}
          message={textBarrier}
        />
      )}

      {services.sms && !textBarrier && (
        <SwitchField
          icon="cellphone-message"
          label={t('Also send by text')}
          hint={
            name
              ? undefined
              : t(
                  'Only to those who agreed to texts. Anyone else who leaves it unread gets an email.',
                )
          }
          value={channel.value === 'sms'}
          onChange={(on) => channel.onChange(on ? 'sms' : 'app')}
        />
      )}

      <SavedRepliesSheet
        visible={replies.visible}
        onClose={replies.close}
        personalize={personalize}
        draft={text.value}
        onPick={text.onChange}
      />
    </FormSheet>
  );
}
