import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo } from '../photos';
import { IconButton, Row } from '../ui';
import { Quote } from './Quote';

function Attached({ label, onRemove, children }) {
  return (
    <Row gap="xs">
      {children}
      <IconButton icon="close" label={label} onPress={onRemove} />
    </Row>
  );
}

/** What goes with the text being written: a quoted message, and a photo. */
export function Attachments({ composer }) {
  const { t } = useTranslation();
  const { edited, replyTo, photoUri } = composer;

  return (
    <>
      {edited && (
        <Attached
          label={t('Cancel the edit')}
          onRemove={() => composer.setEdited(null)}
        >
          <Quote message={edited} title={t('Editing')} style={styles.quote} />
        </Attached>
      )}
      {replyTo && (
        <Attached
          label={t('Cancel the reply')}
          onRemove={() => composer.setReplyTo(null)}
        >
          <Quote message={replyTo} style={styles.quote} />
        </Attached>
      )}
      {!!photoUri && (
        <Attached
          label={t('Remove the photo')}
          onRemove={() => composer.setPhoto(null)}
        >
          <Photo
            zoomable
            uri={photoUri}
            width={96}
            label={t('Photo to send')}
          />
        </Attached>
      )}
    </>
  );
}

const styles = StyleSheet.create({ quote: { flex: 1 } });
