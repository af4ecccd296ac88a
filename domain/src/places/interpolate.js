import { metresBetween } from './distance.js';

/** Further apart, two homes say little about the road between them. */
const MAX_GAP_M = 2000;

/** 221 for "221B" or "221 1/2", and 3712 for Queens's "37-12". */
export const houseNumberValue = (number) =>
  Number(
    /(\d+(?:-\d+)?)[A-Z]?(?: \d\/\d)?$/.exec(number)?.[1].replace('-', ''),
  );

function between(value, homes) {
  let below;
  let above;

  for (const home of homes) {
    if (home.value <= value && !(below?.value >= home.value)) below = home;
    if (home.value >= value && !(above?.value <= home.value)) above = home;
  }

  if (!below || !above || metresBetween(below, above) > MAX_GAP_M) return null;

  const share = (value - below.value) / (above.value - below.value || 1);

  return {
    lat: below.lat + (above.lat - below.lat) * share,
    lng: below.lng + (above.lng - below.lng) * share,
  };
}

/**
 * Where a house number falls between known homes `{number, lat, lng}` of its
 * street, on its own side if it can. Null past either end: the street may turn.
 */
export function interpolate(number, knownHomes) {
  const value = houseNumberValue(number);
  const homes = knownHomes.map(({ number, lat, lng }) => ({
    value: houseNumberValue(number),
    lat,
    lng,
  }));

  const sameSide = homes.filter((home) => home.value % 2 === value % 2);

  return between(value, sameSide) ?? between(value, homes);
}
