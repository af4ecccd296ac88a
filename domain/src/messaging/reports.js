import { msg } from '../language.js';

/**
 * What a driver can report. `actions` are the office's likeliest answers, and
 * a report that `blocks` its stop is over once that stop is.
 */
export const REPORT_REASONS = {
  bins_not_out: {
    label: msg('Bins not out'),
    about: 'stop',
    blocks: true,
    actions: ['message', 'send_to_end'],
    question: msg(
      "Hi {{firstName}}, we're at your home and don't see your bins. Could you roll them out? We can come back later today.",
    ),
  },
  hauler_late: {
    label: msg("Hauler hasn't come"),
    about: 'stop',
    blocks: true,
    actions: ['send_to_end', 'message'],
    question: msg(
      "Hi {{firstName}}, your bins haven't been emptied yet. Please leave them out and we'll try again later today.",
    ),
  },
  gate_code: {
    label: msg('Need gate code'),
    about: 'stop',
    blocks: true,
    actions: ['message', 'set_gate_code'],
    question: msg(
      "Hi {{firstName}}, we're at your gate and can't get in. Could you open it, or give us a call?",
    ),
  },
  bin_count: {
    label: msg('Different bin count'),
    about: 'stop',
    actions: ['correct_bins', 'message'],
    question: msg(
      'Hi {{firstName}}, we found a different number of bins than we have on file. Should we update your plan?',
    ),
  },
  damaged_bin: {
    label: msg('Damaged bin'),
    about: 'stop',
    actions: ['message', 'close'],
    question: msg(
      'Hi {{firstName}}, our driver noticed that one of your bins is damaged. Your hauler may replace it if you ask.',
    ),
  },
  running_late: {
    label: msg('Running late'),
    about: 'route',
    actions: ['message', 'close'],
    question: msg(
      "Hi {{firstName}}, we're running behind today. Please leave your bins out and we'll be there as soon as we can.",
    ),
  },
  truck_problem: {
    label: msg('Truck problem'),
    about: 'route',
    actions: ['message', 'close'],
    question: msg(
      "Hi {{firstName}}, our truck has a problem, so today's clean is delayed. Please leave your bins out and we'll keep you posted.",
    ),
  },
};

export const reasonsAbout = (subject) =>
  Object.keys(REPORT_REASONS).filter(
    (reason) => REPORT_REASONS[reason].about === subject,
  );

/** What was done about a report, for its card and the visit's history. */
export const REPORT_STEPS = {
  message: msg('Messaged the customer'),
  message_route: msg('Messaged the customers still to be served'),
  send_to_end: msg('Sent the stop to the end of the route'),
  move: msg('Moved the stop to {{truck}}'),
  skip: msg('Skipped the stop'),
  correct_bins: msg('Corrected the bins to {{bins}}'),
  set_gate_code: msg('Put the gate code on the stop'),
  close: msg('Marked the report as handled'),
  complete: msg('Completed the stop'),
  finish_route: msg('Finished the route'),
  leave_day: msg('Took the visit off this day'),
};
