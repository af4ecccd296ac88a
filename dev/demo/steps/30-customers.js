import { addDays } from '@curbloop/domain/dates';
import { Login } from '@curbloop/server/modules/accounts';
import { openZones } from '@curbloop/server/modules/catalog';
import { createCustomers } from '@curbloop/server/modules/customers';
import { geocodeMany, parseAddress } from '@curbloop/server/modules/places';

import { hashPassword } from '../../../server/src/modules/accounts/passwords.js';
import { DEMO, testEmailOf } from '../logins.js';
import { inventCustomer } from '../people.js';
import { homesByPostcode } from '../street-grid.js';
import { timeOn } from '../times.js';

const SHARES = { waitlist: 0.035, lead: 0.025, cancelled: 0.07, paused: 0.025 };
const UNSERVED_POSTCODES = [
  '30316',
  '30316',
  '30316',
  '30317',
  '30317',
  '30324',
];
const UNSERVED_STREETS = [
  'Orchard Row',
  'Quarry Rd',
  'Lantern Ln',
  'Mill Run',
  'Foxglove Dr',
];
const SOURCES = [null, null, 'door-hanger', 'truck-qr', 'website', 'yard-sign'];

const NEW_BUILD_SHARE = 0.02;

const TEST_CUSTOMER = {
  name: 'Jordan Avery',
  email: testEmailOf('customer'),
  status: 'active',
  origin: 'online',
  bins: [
    { type: 'trash', count: 1 },
    { type: 'recycling', count: 1 },
  ],
  tags: ['VIP'],
  notes: 'Prefers a text to a call.',
  placement: 'side',
  placementNote: 'Left of the garage',
  gateCode: '4412',
  hasDog: true,
};

function drawStatus({ random }) {
  let rest = random();

  return (
    Object.keys(SHARES).find((status) => (rest -= SHARES[status]) < 0) ??
    'active'
  );
}

function daysAgo({ today, random }, days) {
  const hour = String(8 + Math.floor(random() * 12)).padStart(2, '0');
  const minute = 10 + Math.floor(random() * 50);
  const date = addDays(today, -Math.max(1, Math.round(days)));

  return timeOn(date, `${hour}:${minute}`);
}

/** When and how they joined, and when they reached their status. */
function drawStory(demo, status) {
  const { random, pick, size } = demo;

  if (status === 'lead' || status === 'waitlist') {
    return {
      origin: 'online',
      source: pick(SOURCES),
      createdAt: daysAgo(demo, 3 + random() * 40),
      placement: null,
      placementNote: null,
      gateCode: null,
      hasDog: false,
    };
  }

  const isFounding = random() < size.foundingShare;
  const youngest = status === 'active' ? 0 : 0.2;
  const age =
    size.historyDays * (isFounding ? 1 : youngest + random() * (1 - youngest));
  const origin = isFounding
    ? 'import'
    : pick(['online', 'online', 'online', 'phone', 'office']);
  const changeAge = { paused: Math.min(25, age / 2), cancelled: age * 0.7 }[
    status
  ];

  return {
    origin,
    source: origin === 'online' ? pick(SOURCES) : null,
    createdAt: daysAgo(demo, age),
    statusChangedAt: changeAge && daysAgo(demo, random() * changeAge),
  };
}

/** A home that the address file lacks: outside the zones, or newly built. */
function unlistedAddress({ random, pick }, { status, place }) {
  if (status === 'waitlist') {
    return parseAddress(
      `${place.number} ${pick(UNSERVED_STREETS)}, ${pick(UNSERVED_POSTCODES)}`,
    );
  }

  return (
    random() < NEW_BUILD_SHARE &&
    parseAddress(
      `${Number(place.number) + 2} ${place.street}, ${place.postcode}`,
    )
  );
}

async function moveSomeOffTheGrid(demo, inputs) {
  const moves = inputs
    .map((input) => ({ input, address: unlistedAddress(demo, input) }))
    .filter(({ address }) => address);

  const places = await geocodeMany(
    demo.ctx,
    moves.map(({ address }) => address),
  );

  moves.forEach(({ input }, index) => (input.place = places[index]));
}

/** Homes dealt to the zones in turn, so that every day has as much work. */
function dealHomes({ random, pick, size }, zones, grid) {
  return Array.from({ length: size.customers - 1 }, (_, index) => {
    const zone = zones[index % zones.length];
    const free = grid.get(pick(zone.postcodes));
    const [place] = free.splice(Math.floor(random() * free.length), 1);

    return { place, zone };
  });
}

export async function seed(demo) {
  const { ctx, size } = demo;
  const grid = homesByPostcode(size);
  const [testHome] = grid.get('30301').splice(6, 1);
  const homes = dealHomes(demo, await openZones(ctx), grid);

  const others = homes.map(({ place, zone }, index) => {
    const status = drawStatus(demo);

    return {
      ...inventCustomer(demo, index + 1),
      ...drawStory(demo, status),
      status,
      place,
      zoneId: status === 'waitlist' ? null : zone.id,
    };
  });

  await moveSomeOffTheGrid(demo, others);

  const [testCustomer] = await createCustomers(ctx, [
    {
      ...inventCustomer(demo, 0),
      ...TEST_CUSTOMER,
      place: testHome,
      createdAt: daysAgo(demo, size.historyDays / 3),
    },
    ...others,
  ]);

  await Login.of(ctx).update(
    { passwordHash: await hashPassword(DEMO.password) },
    { where: { id: testCustomer.userId } },
  );
}
