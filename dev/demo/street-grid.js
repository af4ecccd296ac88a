/** Made-up streets around real Atlanta ZIP codes. No home here exists. */
import { METRES_PER_DEGREE } from '@curbloop/domain/places/distance';
import { seededRandom } from '@curbloop/domain/random';
import { lookupPostcode, parseAddress } from '@curbloop/server/modules/places';

const POSTCODES = '30301 30305 30306 30307 30308 30309 30312 30318'.split(' ');

const NAMES = `Maple Laurel Birch Cedar Magnolia Dogwood Azalea Willow Hickory
  Juniper Sycamore Poplar Chestnut Holly Camellia Myrtle Pecan Cypress Walnut
  Alder Linden Hawthorn Jasmine Wisteria Sassafras Mulberry Clover Heather Fern
  Ivy Aspen Redbud Tupelo Cardinal Wren Heron Thrasher Finch Granite Amber`.split(
  /\s+/,
);

const KINDS = ['Ave', 'St', 'Dr', 'Ln', 'Rd', 'Ct', 'Way', 'Pl', 'Ter'];
const MIDDLES = ['', ' Hill', ' Park', ' Ridge', ' Creek', ' Grove'];

const MIN_HOMES_PER_POSTCODE = 900;
const STREETS_PER_BLOCK = 5;
const GOLDEN_ANGLE = 2.39996;

// In metres.
const BLOCK_SPREAD = 330;
const STREET_GAP = 88;
const LOT_WIDTH = 21;
const SETBACK = 13;

/** The lists' lengths share no factor, so names don't repeat. */
function streetName(index) {
  const middle =
    MIDDLES[Math.floor(index / (NAMES.length * KINDS.length)) % MIDDLES.length];

  return `${NAMES[index % NAMES.length]}${middle} ${KINDS[index % KINDS.length]}`;
}

/** Lots on both sides of a few streets that curve together. */
function* blockOfLots(block, random) {
  const reach = BLOCK_SPREAD * Math.sqrt(block + 0.5);
  const tilt = random() * Math.PI;
  const curve = (random() - 0.5) / 280;

  for (let row = 0; row < STREETS_PER_BLOCK; row += 1) {
    const lots = 14 + Math.floor(random() * 7);
    const firstNumber = 100 * Math.floor(1 + random() * 14);

    for (let home = 0; home < lots * 2; home += 1) {
      const [lot, side] = [Math.floor(home / 2), home % 2];
      const along = (lot - lots / 2) * LOT_WIDTH + random() * 4;
      const across =
        (row - 2) * STREET_GAP +
        curve * along ** 2 +
        (side ? SETBACK : -SETBACK);

      yield {
        street: block * STREETS_PER_BLOCK + row,
        number: firstNumber + lot * 6 + side * 3,
        east:
          reach * Math.cos(block * GOLDEN_ANGLE) +
          along * Math.cos(tilt) -
          across * Math.sin(tilt),
        north:
          reach * Math.sin(block * GOLDEN_ANGLE) +
          along * Math.sin(tilt) +
          across * Math.cos(tilt),
      };
    }
  }
}

function homesIn(postcode, count) {
  const centre = lookupPostcode(postcode);
  const random = seededRandom(Number(postcode));
  const firstStreet = POSTCODES.indexOf(postcode) * 41;
  const metresEast = METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180);
  const homes = [];

  for (let block = 0; homes.length < count; block += 1) {
    for (const { number, street, east, north } of blockOfLots(block, random)) {
      homes.push({
        ...parseAddress(
          `${number} ${streetName(firstStreet + street)}, Atlanta, GA ${postcode}`,
        ),
        lat: Number((centre.lat + north / METRES_PER_DEGREE).toFixed(6)),
        lng: Number((centre.lng + east / metresEast).toFixed(6)),
        pinSource: 'address_point',
      });
    }
  }

  return homes;
}

/**
 * A Map of each ZIP's homes, at least twice as many in all as `size.customers`.
 * A home is what `geocode` gives for its address.
 */
export function homesByPostcode(size) {
  const count = Math.max(
    MIN_HOMES_PER_POSTCODE,
    (2.5 * size.customers) / POSTCODES.length,
  );

  return new Map(
    POSTCODES.map((postcode) => [postcode, homesIn(postcode, count)]),
  );
}
