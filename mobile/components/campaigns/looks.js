import { msg } from '@curbloop/domain/language';

export const TRIGGER_LOOKS = {
  enrolled: { icon: 'hand-wave-outline', tone: 'brand' },
  cancelled: { icon: 'backup-restore', tone: 'warning' },
  waitlist: { icon: 'timer-sand', tone: 'violet' },
  manual: { icon: 'bullhorn-outline', tone: 'info' },
};

export const STATUS_LOOKS = {
  draft: { label: msg('Draft'), tone: 'muted' },
  active: { label: msg('Running'), tone: 'success' },
  stopped: { label: msg('Stopped'), tone: 'warning' },
};

export const CHANNEL_LOOKS = {
  email: { label: msg('Email'), icon: 'email-outline', tone: 'info' },
  sms: {
    label: msg('Text message'),
    icon: 'message-text-outline',
    tone: 'brand',
  },
};

export const OUTCOME_LOOKS = {
  sent: { label: msg('Sent'), tone: 'success' },
  skipped: { label: msg('Skipped'), tone: 'warning' },
  failed: { label: msg('Failed'), tone: 'error' },
  queued: { label: msg('Waiting'), tone: 'info' },
};
