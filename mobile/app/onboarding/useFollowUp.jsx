import { addDays } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { noteInput } from '@curbloop/domain/schemas/onboarding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  ListRow,
  Menu,
  Sheet,
  TextField,
} from '../../components/ui';
import { useFormat, useToday } from '../../hooks/data';
import { useRemind, useSaveNote, useSnooze } from '../../hooks/onboarding';
import { useLinks, useZodForm } from '../../hooks/ui';

const SNOOZES = [
  { days: 1, label: msg('Until tomorrow') },
  { days: 3, label: msg('For 3 days') },
  { days: 7, label: msg('For a week') },
  { days: 30, label: msg('For 30 days') },
];

function NoteSheet({ entry: { customerId, name, note }, onClose }) {
  const { t } = useTranslation();
  const save = useSaveNote();
  const form = useZodForm(noteInput, { note: note?.text ?? '' });

  return (
    <FormSheet
      title={t('Note')}
      subtitle={name}
      form={form}
      onSubmit={(values) => save.mutateAsync({ customerId, ...values })}
      onClose={onClose}
    >
      <TextField
        multiline
        hideLabel
        control={form.control}
        name="note"
        label={t('Note')}
        placeholder={t('Left a voicemail')}
        hint={t('Only the office sees it.')}
      />
    </FormSheet>
  );
}

function SnoozeSheet({ entry: { customerId, name }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const snooze = useSnooze();

  function snoozeUntil(snoozedUntil) {
    snooze.mutate({ customerId, snoozedUntil });
    onClose();
  }

  return (
    <Sheet
      size="small"
      title={t('Snooze {{name}}', { name })}
      subtitle={t('They leave the queue, and still get their reminders.')}
      onClose={onClose}
    >
      <Menu plain>
        {SNOOZES.map(({ days, label }) => (
          <ListRow
            key={days}
            title={t(label)}
            hint={format.dateLabel(addDays(today, days))}
            onPress={() => snoozeUntil(addDays(today, days))}
          />
        ))}
      </Menu>
    </Sheet>
  );
}

/** The office's ways to chase a new customer, and the sheet that one opened. */
export function useFollowUp() {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const remind = useRemind();
  const snooze = useSnooze();
  const [open, setOpen] = useState(null);

  function actionsFor(entry) {
    const { customerId, phone, stage, canBeReminded, snoozedUntil } = entry;

    const snoozing = snoozedUntil
      ? {
          label: t('Unsnooze'),
          icon: 'alarm',
          onPress: () => snooze.mutate({ customerId, snoozedUntil: null }),
        }
      : {
          label: t('Snooze'),
          icon: 'alarm-snooze',
          onPress: () => setOpen({ Sheet: SnoozeSheet, entry }),
        };

    return [
      phone && {
        label: t('Call'),
        icon: 'phone-outline',
        onPress: () => callPhone(phone),
      },
      canBeReminded && {
        label: t('Remind'),
        icon: 'bell-ring-outline',
        onPress: () => remind.mutate([customerId]),
      },
      {
        label: t('Note'),
        icon: 'note-edit-outline',
        onPress: () => setOpen({ Sheet: NoteSheet, entry }),
      },
      stage !== 'complete' && snoozing,
    ].filter(Boolean);
  }

  return {
    actionsFor,
    sheet: open && (
      <open.Sheet entry={open.entry} onClose={() => setOpen(null)} />
    ),
  };
}
