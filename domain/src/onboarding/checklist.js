import { daysBetween } from '../dates.js';
import { msg } from '../language.js';
import { isApproximate } from '../places/pins.js';

/** `gap` names an item while it is holding things up. */
export const ITEMS = {
  card: { label: msg('Card on file'), gap: msg('No card') },
  firstVisit: { label: msg('First visit scheduled'), gap: msg('No visit') },
  placementNote: {
    label: msg('Bin placement notes'),
    gap: msg('No placement'),
  },
  welcome: { label: msg('Welcome sent'), gap: msg('Welcome not sent') },
  pin: { label: msg('Exact pin'), gap: msg('No exact pin') },
  firstClean: { label: msg('First clean'), gap: msg('Not cleaned') },
  firstPayment: { label: msg('First payment'), gap: msg('Not paid') },
};

/** Most urgent first. */
export const STAGES = {
  missed: { label: msg('First visit missed') },
  at_risk: { label: msg('At risk') },
  needs_info: { label: msg('Needs info') },
  ready: { label: msg('Ready') },
  complete: { label: msg('Completed') },
};

/** What customers can do themselves, and so what they are reminded of. */
export const CUSTOMER_ITEMS = ['card', 'placementNote', 'pin'];

const AHEAD_OF_THE_VISIT = [
  'card',
  'firstVisit',
  'placementNote',
  'welcome',
  'pin',
];
const AFTER_THE_CLEAN = ['card', 'firstPayment'];

export const RISK_DAYS = 2;

export const isGoodRating = (rating) => rating >= 4;

/**
 * An item is `done`, `waived` or `unneeded`, which all settle it; `queued`
 * while it is on its way; or else `open` or `failed`, which make it a gap.
 */
export const isSettled = (state) =>
  ['done', 'waived', 'unneeded'].includes(state);

export const isGap = (state) => ['open', 'failed'].includes(state);

function welcomeState({ welcomeStatuses, sendsWelcome }) {
  if (welcomeStatuses.includes('sent')) return 'done';
  if (welcomeStatuses.includes('failed')) return 'failed';
  if (welcomeStatuses.includes('queued')) return 'queued';

  return sendsWelcome ? 'open' : 'unneeded';
}

function statesOf(facts) {
  const doneIf = (isDone, otherwise = 'open') => (isDone ? 'done' : otherwise);

  const states = {
    card: doneIf(facts.hasCard, facts.takesCards ? 'open' : 'unneeded'),
    firstVisit: doneIf(facts.cleanedOn ?? facts.nextVisit),
    placementNote: doneIf(facts.hasPlacement),
    welcome: welcomeState(facts),
    pin: doneIf(!isApproximate(facts.pinSource)),
    firstClean: doneIf(facts.cleanedOn),
    firstPayment: doneIf(facts.hasPaid, facts.isFree ? 'unneeded' : 'open'),
  };

  for (const item of Object.keys(facts.waivers)) {
    if (!isSettled(states[item])) states[item] = 'waived';
  }

  return states;
}

/**
 * Without an address file every pin starts out approximate, which says nothing
 * about this home, and the driver navigates by its street address.
 */
const endangersVisit = (item, { pinSource, hasAddressFile }) =>
  item !== 'pin' || hasAddressFile || !pinSource;

/** Works out `{states, stage, blockers}` from what the records say. */
export function assess(facts, today) {
  const states = statesOf(facts);
  const result = (stage, items) => ({
    states,
    stage,
    blockers: items.filter((item) => isGap(states[item])),
  });

  if (isSettled(states.firstClean)) {
    return isSettled(states.firstPayment)
      ? result('complete', [])
      : result('needs_info', AFTER_THE_CLEAN);
  }

  const { skippedOn, nextVisit } = facts;
  const daysLeft = nextVisit ? daysBetween(today, nextVisit) : Infinity;

  if (skippedOn || daysLeft < 0) {
    return result('missed', ['firstClean', ...AHEAD_OF_THE_VISIT]);
  }

  const gaps = AHEAD_OF_THE_VISIT.filter((item) => isGap(states[item]));

  if (gaps.length === 0) return result('ready', []);

  const isAtRisk =
    daysLeft <= RISK_DAYS && gaps.some((item) => endangersVisit(item, facts));

  return result(isAtRisk ? 'at_risk' : 'needs_info', gaps);
}

export const leftForCustomer = ({ blockers }) =>
  CUSTOMER_ITEMS.filter((item) => blockers.includes(item));
