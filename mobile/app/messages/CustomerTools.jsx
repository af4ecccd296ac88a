import { addressTo } from '@curbloop/domain/messaging/messages';
import { useTranslation } from 'react-i18next';

import { Chips, IconButton, Row } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { SavedRepliesSheet } from './sheets/SavedRepliesSheet';

/** Above the composer in a customer's thread: how to send, and saved replies. */
export function CustomerTools({ thread, composer }) {
  const { t } = useTranslation();
  const { services } = useMe();
  const { isNarrow } = useLayout();
  const replies = useDisclosure();

  const modes = [
    { value: 'app', label: t('In app') },
    services.sms && {
      value: 'sms',
      label: isNarrow ? t('By text') : t('Also by text'),
    },
    { value: 'note', label: t('Note') },
  ];

  return (
    <Row gap="none" justify="between">
      <Chips
        wrap
        label={t('How to send')}
        options={modes.filter(Boolean)}
        value={composer.mode}
        onChange={composer.setMode}
      />
      <IconButton
        icon="lightning-bolt-outline"
        label={t('Saved replies')}
        onPress={replies.open}
      />

      <SavedRepliesSheet
        visible={replies.visible}
        onClose={replies.close}
        personalize={(text) => addressTo(text, thread.name)}
        draft={composer.text}
        onPick={(text) =>
          composer.setText(`${composer.text} ${text}`.trimStart())
        }
      />
    </Row>
  );
}
