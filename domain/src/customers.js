import { msg } from './language.js';

export const CUSTOMER_STATUSES = {
  active: { label: msg('Active') },
  paused: { label: msg('Paused') },
  lead: { label: msg('Lead') },
  waitlist: { label: msg('Waitlist') },
  cancelled: { label: msg('Cancelled') },
};

/** These have a plan, and so need a zone. */
export const SERVED_STATUSES = ['active', 'paused'];

export const isServed = ({ status }) => SERVED_STATUSES.includes(status);

export const PLACEMENTS = {
  curb: { label: msg('At the curb') },
  driveway: { label: msg('In the driveway') },
  side: { label: msg('Side of the house') },
  alley: { label: msg('In the alley') },
};

export const ORIGINS = {
  online: { label: msg('Signed up online') },
  phone: { label: msg('Signed up by phone') },
  office: { label: msg('Added by the office') },
  import: { label: msg('Imported from a file') },
};

/** Ready-made lists, which the dashboard's figures open. */
export const SEGMENTS = {
  current: { label: msg('Active, with visits to come') },
  new: { label: msg('New in the last 30 days') },
  cancelled: { label: msg('Cancelled in the last 30 days') },
  churned: { label: msg('Counted in 30-day churn') },
  referred: { label: msg('Referral sign-ups') },
  recurring: { label: msg('On a recurring plan') },
  past_due: { label: msg('Past due') },
  needs_pin: { label: msg('Approximate pin') },
};

export const ONE_BIN = [{ type: 'trash', count: 1 }];

/** The zones that serve a ZIP. Several do where it has several trash days. */
export const zonesFor = (zones, postcode) =>
  zones.filter((zone) => !zone.archived && zone.postcodes.includes(postcode));

/** Each tag once, whatever its letter case, in the first spelling given. */
export const uniqueTags = (tags) =>
  tags.filter(
    (tag, index) =>
      tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) ===
      index,
  );
