import { isServed } from '../customers.js';
import { joinPath } from '../enrollment/signup.js';
import { msg } from '../language.js';

export const DEFAULT_REWARDS = { referrerCents: 1000, refereeCents: 1000 };

export const REFERRAL_STEPS = 3;

/** How far a friend has got, and how many of the steps to a reward that is. */
export const REFERRAL_PROGRESS = {
  waiting: { label: msg('Not booked yet'), step: 0 },
  booked: { label: msg('First clean booked'), step: 1 },
  cleaned: { label: msg('First clean done'), step: 2 },
  rewarded: { label: msg('Reward earned'), step: 3 },
  qualified: { label: msg('Joined, with no reward due'), step: 3 },
  left: { label: msg('Left before paying'), step: 0 },
};

export function progressOf({ status, refereeStatus, wasCleaned }) {
  if (status !== 'pending') return status;
  if (wasCleaned) return 'cleaned';
  if (refereeStatus === 'cancelled') return 'left';

  return isServed({ status: refereeStatus }) ? 'booked' : 'waiting';
}

/** Any one shared detail is enough, and a missing one matches nothing. */
export const isSameHousehold = (one, other) =>
  ['id', 'email', 'phone', 'addressKey'].some(
    (detail) => Boolean(one[detail]) && one[detail] === other[detail],
  );

export const referralPath = (slug, code) => `${joinPath(slug)}?ref=${code}`;

/** The offer in a few words, as the customer who shares it reads it. */
export function describeOffer({ referrerCents, refereeCents }, { t, format }) {
  const give = format.price(refereeCents);
  const get = format.price(referrerCents);

  if (refereeCents && referrerCents) {
    return t('Give {{give}}, get {{get}}', { give, get });
  }

  if (refereeCents) return t('Give a friend {{give}}', { give });
  if (referrerCents) return t('Get {{get}} for each friend', { get });

  return t('Share clean bins with a friend');
}
