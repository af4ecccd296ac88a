import { msg } from '../language.js';

export const MAX_CARDS = 10_000;

/** The most characters that each of a card's texts has room for. */
export const LONGEST = {
  headline: 70,
  offer: 40,
  backHeadline: 50,
  message: 220,
};

/** All but `neighbors` are a customer's status. */
export const BATCH_AUDIENCES = {
  neighbors: { label: msg('Neighbors') },
  active: { label: msg('Customers') },
  lead: { label: msg('Leads') },
  waitlist: { label: msg('Waitlist') },
  cancelled: { label: msg('Past customers') },
};

/** In place of a name, for a home that is known only by its address. */
export const ANY_NEIGHBOR = msg('Our neighbor at');

/** Neighbors are found around active customers. */
export const statusOf = (audience) =>
  audience === 'neighbors' ? 'active' : audience;

export const COLOR_SCHEMES = [
  { label: msg('Evergreen'), color: '#0B7954', accent: '#FFD447' },
  { label: msg('Ocean'), color: '#1259C3', accent: '#FFB938' },
  { label: msg('Lagoon'), color: '#087E8B', accent: '#FF8A6B' },
  { label: msg('Midnight'), color: '#1B2A4E', accent: '#7FE3C0' },
  { label: msg('Plum'), color: '#5E2B7E', accent: '#FFB8C8' },
  { label: msg('Brick'), color: '#B93A26', accent: '#FFDFA3' },
];

/** Each layout, with the words and colors that a new card starts from. */
export const LAYOUTS = {
  spotlight: {
    label: msg('Spotlight'),
    headline: msg('Your bins, fresh as new.'),
    offer: msg('Book in one minute'),
    scheme: COLOR_SCHEMES[0],
  },
  street: {
    label: msg('Your street'),
    headline: msg("We're already on your street."),
    offer: msg('Join the route!'),
    scheme: COLOR_SCHEMES[1],
  },
  makeover: {
    label: msg('Makeover'),
    headline: msg('Say goodbye to that smell.'),
    offer: msg('Try one clean'),
    scheme: COLOR_SCHEMES[2],
  },
  ticket: {
    label: msg('Ticket'),
    headline: msg('Your ticket to a fresher curb'),
    offer: msg('Never scrub a bin again.'),
    scheme: COLOR_SCHEMES[3],
  },
};

export function startingDesign(layout, t, language = 'en') {
  const { headline, offer, scheme } = LAYOUTS[layout];

  return {
    layout,
    language,
    headline: t(headline),
    offer: t(offer),
    color: scheme.color,
    accent: scheme.accent,
    showLogo: true,
    photoPath: null,
    backHeadline: t('Leave the dirty work to us.'),
    message: t(
      'We come after the trash truck, wash and deodorize your bins at the curb, and send you a photo. You never need to be home.',
    ),
  };
}
