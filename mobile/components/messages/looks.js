import { msg } from '@curbloop/domain/language';

export const THREAD_PURPOSES = {
  everyone: msg('The whole team is here.'),
  office: msg('Only the owner and office staff are here.'),
  drivers: msg('Only drivers are here.'),
  route: msg('One driver and the office, with route news and stop reports.'),
  group: msg('Only the people in this group can read it.'),
  direct: msg('Only the two of you can read this.'),
};

export const REACTION_LOOKS = {
  like: { icon: 'thumb-up', tone: 'info' },
  done: { icon: 'check-bold', tone: 'brand' },
  love: { icon: 'heart', tone: 'error' },
  laugh: { icon: 'emoticon-lol', tone: 'warning' },
  looking: { icon: 'eye', tone: 'violet' },
  question: { icon: 'help-circle', tone: 'muted' },
};

export const REASON_LOOKS = {
  bins_not_out: { icon: 'delete-off-outline', tone: 'error' },
  hauler_late: { icon: 'dump-truck', tone: 'warning' },
  gate_code: { icon: 'gate', tone: 'info' },
  bin_count: { icon: 'counter', tone: 'violet' },
  damaged_bin: { icon: 'delete-alert-outline', tone: 'warning' },
  running_late: { icon: 'clock-alert-outline', tone: 'warning' },
  truck_problem: { icon: 'truck-alert-outline', tone: 'error' },
};

export const ACTION_LOOKS = {
  message: { label: msg('Message customer'), icon: 'message-text-outline' },
  send_to_end: { label: msg('Send to the end'), icon: 'page-last' },
  move: { label: msg('Move to another route'), icon: 'swap-horizontal' },
  skip: { label: msg('Skip the stop'), icon: 'debug-step-over' },
  correct_bins: { label: msg('Correct the bins'), icon: 'counter' },
  set_gate_code: { label: msg('Add gate code'), icon: 'gate' },
  close: { label: msg('Mark as handled'), icon: 'check' },
};
