/** Made-up customers: their names, contact details and quirks. */
import { searchWords } from '@curbloop/domain/search';

const FIRST_NAMES = `Aaliyah Aaron Abby Abel Ada Adam Adele Adrian Ahmed
  Aiden Aisha Alan Alice Amara André Anika Asha Barbara Beatriz Ben Bianca
  Blake Brenda Brian Caleb Camila Carl Carmen Cedric Chloé Chris Claire Colin
  Daniel Darnell David Deborah Denise Derek Diego Dorothy Edgar Edith Eli Emma
  Eric Esther Ethan Farah Felix Fiona Frank Gabriel Gail George Gloria Grace
  Hannah Hassan Helen Henry Hugo Ian Imani Iris Isaac Ivan Jamal Janet Jasmine
  Jerome Joon José Joyce Julia Karen Keisha Kenji Kevin Laura Layla Leo Linh
  Louis Lucía Lydia Malik Maria Martin Maya Megan Miles Monica Nadia Naomi
  Nathan Neil Nikhil Nora Olga Omar Oscar Owen Paula Peter Phoebe Quentin
  Rachel Rafael Ravi Renée Robert Rosa Ruth Samuel Sarah Scott Simone Sofia
  Stanley Tamika Tara Thomas Tyrone Vera Victor Walter Wendy Xavier Yusuf
  Yvonne Zach Zoë`.split(/\s+/);

const LAST_NAMES = `Abbott Adeyemi Alvarez Baker Banks Bennett Brooks Calloway
  Carter Chen Coleman Dalton Desai Díaz Douglas Ellis Farley Fischer Fleming
  Foster Gaines García Gibson Greene Haddad Hayes Holloway Ingram Jackson Jensen
  Kaplan Kim Kowalski Lambert Lindqvist Lowe Maddox McAllister Mensah Monroe
  Muñoz Nakamura Novak O'Brien Okafor Park Patel Peña Porter Quinn Ramsey Reyes
  Rhodes Romano Russell Sato Shah Simmons Sutton Thornton Tran Underwood Vaughn
  Walker Webb Yates Zimmerman`.split(/\s+/);

const TRADES = ['Bakery', 'Dental', 'Daycare', 'Coffee', 'Townhomes', 'Grill'];

const NOTES = [
  'Prefers a text to a call.',
  'Works nights, so please don’t ring the bell.',
  'Asked about adding the yard bin in spring.',
  'Likes the unscented rinse.',
  'Often away in July. Offer a pause.',
  'Chairs the neighborhood association. Might bring the whole street.',
];

const PLACEMENT_NOTES = {
  curb: ['By the mailbox', 'Next to the big oak', null],
  driveway: ['Left of the garage', 'Top of the driveway'],
  side: ['Behind the side gate', 'Past the air conditioner'],
  alley: ['Green garage door', 'Third gate from the corner'],
};

const AREA_CODES = [404, 470, 770, 943, 706];
const NUMBERS_PER_AREA = 100;

/** Only 555-0100 to 555-0199 are set aside for fiction, in each area code. */
function phoneOf(index) {
  const area = Math.floor(index / NUMBERS_PER_AREA);
  const line = String(index % NUMBERS_PER_AREA).padStart(2, '0');

  return `+1${AREA_CODES[area] ?? 201 + 2 * area}55501${line}`;
}

// The lists' lengths share no factor, so a name comes round only after them all.
const nameOf = (index) =>
  `${FIRST_NAMES[(index * 17) % FIRST_NAMES.length]} ${LAST_NAMES[(index * 29) % LAST_NAMES.length]}`;

function emailOf(index) {
  const round = Math.floor(index / (FIRST_NAMES.length * LAST_NAMES.length));

  return `${searchWords(nameOf(index)).join('.')}${round || ''}@mail.test`;
}

function drawBins({ pick }, isBusiness) {
  const counts = {
    trash: pick(isBusiness ? [3, 4, 6] : [1, 1, 1, 2]),
    recycling: pick(isBusiness ? [1, 2] : [0, 1, 1]),
    yard: pick([0, 0, 0, 0, 0, 0, 1]),
  };

  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([type, count]) => ({ type, count }));
}

export function inventCustomer(demo, index) {
  const { random, pick } = demo;
  const isBusiness = random() < 0.04;
  const name = nameOf(index);
  const placement = pick([
    'curb',
    'curb',
    'curb',
    'driveway',
    'driveway',
    'side',
    'alley',
  ]);

  return {
    name: isBusiness ? `${name.split(' ')[1]} ${pick(TRADES)}` : name,
    email: random() < 0.97 ? emailOf(index) : null,
    phone: phoneOf(index),
    bins: drawBins(demo, isBusiness),
    tags: isBusiness
      ? ['Commercial']
      : ['HOA', 'Senior', 'VIP', 'Rental'].filter(() => random() < 0.06),
    notes: random() < 0.15 ? pick(NOTES) : '',
    placement,
    placementNote: pick(PLACEMENT_NOTES[placement]),
    gateCode:
      placement === 'side' && random() < 0.6
        ? String(1000 + Math.floor(random() * 9000))
        : null,
    hasDog: placement !== 'curb' && random() < 0.18,
  };
}
