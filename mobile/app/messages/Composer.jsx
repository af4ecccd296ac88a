import { msg } from '@curbloop/domain/language';
import {
  completeMention,
  suggestMentions,
} from '@curbloop/domain/messaging/mentions';
import {
  MAX_MESSAGE_LENGTH,
  MAX_TEXTED_LENGTH,
} from '@curbloop/domain/messaging/messages';
import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { measureText, withSender } from '@curbloop/domain/notices/texts';
import { isOffice } from '@curbloop/domain/roles';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Attachments, MessageInput } from '../../components/messages';
import { PhotoCapture, usePhotoSource } from '../../components/photos';
import { Chip, IconButton, Row, Text } from '../../components/ui';
import { useMe } from '../../hooks/data';
import { useComposer } from '../../hooks/messages';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { CustomerTools } from './CustomerTools';

const LABELS = {
  app: msg('Message'),
  sms: msg('Message'),
  note: msg('Internal note'),
  announcement: msg('Announcement'),
  edit: msg('Edit your message'),
};

/** `{text, isProblem}`: what sending will do, or why it can't. */
function useAdvice(thread, { mode, text }) {
  const { t } = useTranslation();
  const { company } = useMe();
  const excess =
    text.length - (mode === 'sms' ? MAX_TEXTED_LENGTH : MAX_MESSAGE_LENGTH);

  if (excess > 0) {
    return {
      isProblem: true,
      text: t('This is {{count}} characters too long', {
        count: excess,
        defaultValue_one: 'This is {{count}} character too long',
      }),
    };
  }

  if (mode === 'sms' && thread.textBarrier) {
    return { isProblem: true, text: t(DELIVERY_REASONS[thread.textBarrier]) };
  }

  const notes = {
    note: t('Only the office sees notes.'),
    announcement: t('Everyone here is alerted, and asked to acknowledge it.'),
    sms:
      text &&
      t('Goes in the app, and as {{count}} texts.', {
        count: measureText(withSender(text, company.name)).parts,
        defaultValue_one: 'Goes in the app, and as {{count}} text.',
      }),
  };

  return { text: notes[mode] };
}

/** Its `ref` has `reply(message)` and `edit(message)`. */
export function Composer({ ref, thread, people, usualMode, onSent }) {
  const { t } = useTranslation();
  const me = useMe();
  const { isWide } = useLayout();
  const composer = useComposer(thread, { usualMode, onSent });
  const inputRef = useRef(null);
  const camera = useDisclosure();
  const library = usePhotoSource(composer.setPhoto);
  const advice = useAdvice(thread, composer);

  const { mode, text } = composer;
  const isEditing = mode === 'edit';
  const isAnnouncing = mode === 'announcement';
  const isMarked = isAnnouncing || mode === 'note';
  const hasTools = isOffice(me.role) && !isEditing;

  const mentionable = people.filter(
    ({ userId }) =>
      userId !== me.userId && (!thread.customerId || mode === 'note'),
  );
  const suggestions = suggestMentions(text, mentionable);

  useImperativeHandle(ref, () => ({
    reply: composer.setReplyTo,
    edit: composer.setEdited,
  }));

  const subjectId = (composer.edited ?? composer.replyTo)?.id;

  useEffect(() => {
    if (subjectId) inputRef.current.focus();
  }, [subjectId]);

  function mention(person) {
    composer.setText(completeMention(text, person));
    inputRef.current.focus();
  }

  function send() {
    if (!advice.isProblem) composer.send();

    inputRef.current.focus();
  }

  return (
    <>
      {hasTools && !!thread.customerId && (
        <CustomerTools thread={thread} composer={composer} />
      )}

      <Attachments composer={composer} />

      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <Row gap="sm">
            {suggestions.map((person) => (
              <View key={person.id} style={styles.suggestion}>
                <Chip
                  icon="at"
                  label={person.name}
                  onPress={() => mention(person)}
                />
              </View>
            ))}
          </Row>
        </ScrollView>
      )}

      {!!advice.text && (
        <Text variant="caption" tone={advice.isProblem ? 'error' : 'muted'}>
          {advice.text}
        </Text>
      )}

      <Row gap="sm" align="end">
        {!isEditing && (
          <Row gap="none" style={styles.tools}>
            <IconButton
              icon={isWide ? 'image-outline' : 'camera-outline'}
              label={t('Add a photo')}
              loading={Boolean(library.busyWith)}
              onPress={isWide ? library.fromLibrary : camera.open}
            />
            {hasTools && !thread.customerId && (
              <IconButton
                role="switch"
                aria-checked={isAnnouncing}
                icon={isAnnouncing ? 'bullhorn' : 'bullhorn-outline'}
                tone={isAnnouncing ? 'warning' : undefined}
                label={t('Make it an announcement')}
                onPress={() =>
                  composer.setMode(isAnnouncing ? 'app' : 'announcement')
                }
              />
            )}
          </Row>
        )}

        <MessageInput
          ref={inputRef}
          label={t(LABELS[mode])}
          value={text}
          isMarked={isMarked}
          onChange={composer.setText}
          onSend={suggestions.length > 0 ? () => mention(suggestions[0]) : send}
        />

        <IconButton
          square
          variant="filled"
          tone={isMarked ? 'warning' : 'brand'}
          icon={isEditing ? 'check' : 'send'}
          label={isEditing ? t('Save') : t('Send')}
          disabled={!composer.canSend || advice.isProblem}
          onPress={send}
        />
      </Row>

      <PhotoCapture
        visible={camera.visible}
        onPhoto={composer.setPhoto}
        onClose={camera.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: { maxWidth: 200 },
  tools: { marginLeft: -8, marginRight: -6 },
});
