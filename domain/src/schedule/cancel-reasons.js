import { msg } from '../language.js';

/** Offered when a plan is cancelled, and stored by their English label. */
export const USUAL_CANCEL_REASONS = {
  moving: { label: msg('Moving away') },
  price: { label: msg('Too expensive') },
  not_needed: { label: msg("Don't need it any more") },
  unhappy: { label: msg('Unhappy with the cleaning') },
};

/** Every former customer falls under one of these. */
export const CANCEL_REASONS = {
  ...USUAL_CANCEL_REASONS,
  other: { label: msg('Another reason') },
  none: { label: msg('No reason given') },
};

export const USUAL_CANCEL_LABELS = Object.values(USUAL_CANCEL_REASONS).map(
  ({ label }) => label,
);

/** The usual reasons are translated. A person's own words stay as typed. */
export const describeCancelReason = (reason, t) =>
  USUAL_CANCEL_LABELS.includes(reason) ? t(reason) : reason;

/** What to store for a reason as it was shown in someone's language. */
export const toStoredCancelReason = (shown, t) =>
  USUAL_CANCEL_LABELS.find((label) => t(label) === shown) ?? shown;
