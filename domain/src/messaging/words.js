import { describeBins } from '../plans.js';
import { REPORT_REASONS, REPORT_STEPS } from './reports.js';

function describeRouteChange({ added, removed }, day, t) {
  if (added + removed === 0) {
    return t('The stops for {{day}} are in a new order', { day });
  }

  if (removed === 0) {
    return t('{{count}} stops added to the route for {{day}}', {
      day,
      count: added,
      defaultValue_one: '{{count}} stop added to the route for {{day}}',
    });
  }

  if (added === 0) {
    return t('{{count}} stops taken off the route for {{day}}', {
      day,
      count: removed,
      defaultValue_one: '{{count}} stop taken off the route for {{day}}',
    });
  }

  return t('Route for {{day}} changed: {{added}} on, {{removed}} off', {
    day,
    added,
    removed,
  });
}

const EVENTS = {
  route_published: ({ stops }, day, t) =>
    t('Route for {{day}} published with {{count}} stops', {
      day,
      count: stops,
      defaultValue_one: 'Route for {{day}} published with {{count}} stop',
    }),
  route_changed: describeRouteChange,
  route_finished: ({ done, skipped }, day, t) =>
    t('Route for {{day}} finished: {{done}} done, {{skipped}} skipped', {
      day,
      done,
      skipped,
    }),
  group_started: ({ by }, _day, t) => t('{{by}} started the group', { by }),
  group_renamed: ({ by, name }, _day, t) =>
    t('{{by}} named the group {{name}}', { by, name }),
  people_added: ({ by, names }, _day, t) =>
    t('{{by}} added {{names}}', { by, names }),
  people_removed: ({ by, names }, _day, t) =>
    t('{{by}} removed {{names}}', { by, names }),
  person_left: ({ by }, _day, t) => t('{{by}} left the group', { by }),
};

/** A message in a line, for a list, a quote or an alert. */
export function summarize(message, { t, format }) {
  const { kind, details, text } = message;

  if (message.deletedAt) return t('Message deleted');
  if (kind === 'report') return t(REPORT_REASONS[details.reason].label);

  if (kind === 'event') {
    const day = details.date && format.date(details.date, 'medium');

    return EVENTS[details.event](details, day, t);
  }

  return text.replace(/\s+/g, ' ') || t('Photo');
}

export const describeStep = ({ action, truck, bins }, t) =>
  t(REPORT_STEPS[action], { truck, bins: bins && describeBins(bins, t) });
