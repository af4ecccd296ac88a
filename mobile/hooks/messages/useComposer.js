import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendRequest } from '../../services/api/messages';
import { photoStore } from '../../services/device/photoStore';
import { toast } from '../../stores/feedback';
import { outbox } from '../../stores/outbox';
import { newId } from '../../utils/newId';
import { useDraft } from '../data';
import { useKeptPhoto } from '../outbox';
import { useMessageChanges } from './useMessageChanges';
import { useSayTyping } from './useTyping';

const BLANK = { text: '' };
const LABEL_WORDS = 12;

const FIELDS_BY_MODE = {
  app: { kind: 'text', channel: 'app' },
  sms: { kind: 'text', channel: 'sms' },
  note: { kind: 'note', channel: 'app' },
  announcement: { kind: 'announcement', channel: 'app' },
};

/** `{text, mode, photoName, replyTo}`, kept across restarts. */
export const useThreadDraft = (threadId) =>
  useDraft(`thread:${threadId}`, BLANK);

/** What is being written in a thread: a new message, or an edit of an old one. */
export function useComposer(thread, { usualMode, onSent }) {
  const { t } = useTranslation();
  const changes = useMessageChanges();
  const sayTyping = useSayTyping(thread.id);
  const [draft, setDraft] = useThreadDraft(thread.id);
  const [edit, setEdit] = useState(null);
  const photoUri = useKeptPhoto(draft.photoName);

  const { photoName, replyTo, mode = usualMode } = draft;
  const { text } = edit ?? draft;
  const hasPhoto = Boolean(edit ? edit.message.photo : photoName);
  const canSend = Boolean(text.trim()) || hasPhoto;

  const change = (fields) => setDraft((last) => ({ ...last, ...fields }));

  function setText(next) {
    if (edit) return setEdit({ ...edit, text: next });

    change({ text: next });

    if (next) sayTyping();
  }

  async function setPhoto(photo) {
    change({ photoName: photo && (await photoStore.keep(photo)) });

    if (photoName) await photoStore.discard(photoName);
  }

  async function sendDraft() {
    const opening = text.trim().split(/\s+/, LABEL_WORDS).join(' ');

    // Whatever follows a note is another, until someone says otherwise.
    setDraft(mode === 'note' ? { ...BLANK, mode } : undefined);

    try {
      await outbox.add({
        ...sendRequest(thread.id, {
          ...FIELDS_BY_MODE[mode],
          id: newId(),
          text: text.trim(),
          replyToId: replyTo?.id,
        }),
        replyTo,
        label: t('Message: {{text}}', { text: opening || t('Photo') }),
        photos: photoName ? [{ name: photoName, field: 'photoPath' }] : [],
      });
      onSent();
    } catch (error) {
      setDraft(draft);
      toast.error(error);
    }
  }

  function saveEdit() {
    if (text.trim() !== edit.message.text) {
      changes.edit(edit.message, text.trim());
    }

    setEdit(null);
  }

  return {
    text,
    setText,
    canSend,
    send: () => canSend && (edit ? saveEdit() : sendDraft()),

    mode: edit ? 'edit' : mode,
    setMode: (next) =>
      change({
        mode: next,
        ...(replyTo?.kind === 'note' && { replyTo: null }),
      }),

    photoUri: !edit && photoUri,
    setPhoto,

    replyTo: !edit && replyTo,

    setReplyTo(message) {
      setEdit(null);
      change({
        replyTo: message,
        ...(message?.kind === 'note' && { mode: 'note' }),
      });
    },

    edited: edit?.message,
    setEdited: (message) => setEdit(message && { message, text: message.text }),
  };
}
