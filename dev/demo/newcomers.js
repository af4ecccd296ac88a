import { addDays, weekdayOf } from '@curbloop/domain/dates';
import { activeMembers } from '@curbloop/server/modules/accounts';
import { openZones, Plan } from '@curbloop/server/modules/catalog';
import { createCustomers } from '@curbloop/server/modules/customers';
import { geocode } from '@curbloop/server/modules/places';
import {
  lockJob,
  skipJob,
  skipReasons,
  startSubscriptions,
} from '@curbloop/server/modules/schedule';

import {
  changeFollowUp,
  setWaiver,
} from '../../server/src/modules/onboarding/follow-up.js';
import { inventCustomer } from './people.js';
import { homesByPostcode } from './street-grid.js';
import { timeOn } from './times.js';

const NOTHING_SAID = {
  placement: null,
  placementNote: null,
  gateCode: null,
  hasDog: false,
};

/** Phone orders, each with something left to chase. Days count from today. */
const NEWCOMERS = [
  { joined: -6, visit: -1, isPlaced: true, paysByCheck: true },
  {
    joined: -4,
    visit: 1,
    isPlaced: true,
    note: 'Left a voicemail about the card.',
  },
  { joined: -3, visit: 2, isOffTheMap: true },
  { joined: -1, visit: 4, isMistyped: true },
  { joined: -2, visit: 12, note: 'Away until next week.', snoozeDays: 5 },
];

/** The nearest day, further from today, on which some zone is served. */
function serviceDay({ today }, zones, days) {
  for (let offset = days; ; offset += Math.sign(days)) {
    const date = addDays(today, offset);
    const zone = zones.find(
      ({ serviceWeekday }) => serviceWeekday === weekdayOf(date),
    );

    if (zone) return { date, zone };
  }
}

async function takeOrder(demo, office, { story, index, zone, date, home }) {
  const person = inventCustomer(demo, demo.size.customers + 40 + index);
  const number = Number(home.number) + 2;

  const [customer] = await createCustomers(office, [
    {
      ...person,
      ...(!story.isPlaced && NOTHING_SAID),
      ...(!story.isOffTheMap && { lat: home.lat, lng: home.lng }),
      email: story.isMistyped
        ? person.email?.replace('.test', '.invalid')
        : person.email,
      place: await geocode(
        office,
        `${number} ${home.street}, ${home.postcode}`,
      ),
      zoneId: zone.id,
      status: 'lead',
      origin: 'phone',
    },
  ]);

  const plan = await Plan.of(office).findOne({
    where: { frequency: 'biweekly' },
  });
  const [{ job }] = await startSubscriptions(
    office,
    [{ customer, plan, firstDate: date }],
    { origin: 'phone' },
  );

  if (story.paysByCheck)
    await setWaiver(office, customer.id, 'card', 'Pays by check');

  await changeFollowUp(office, customer.id, {
    note: story.note,
    snoozedUntil: story.snoozeDays && addDays(demo.today, story.snoozeDays),
  });

  return job;
}

export async function addNewcomers(demo) {
  const { ctx, today } = demo;
  const zones = await openZones(ctx);
  const homes = homesByPostcode(demo.size);
  const office = demo.as(
    (await activeMembers(ctx)).find(({ role }) => role === 'staff'),
  );
  const [{ label: reason }] = await skipReasons(ctx);

  const on = (date, work) => demo.at(timeOn(date, '11:20'), work);

  for (const [index, story] of NEWCOMERS.entries()) {
    const { date, zone } = serviceDay(demo, zones, story.visit);
    const home = demo.pick(homes.get(zone.postcodes[0]));

    const job = await on(addDays(today, story.joined), () =>
      takeOrder(demo, office, { story, index, zone, date, home }),
    );

    if (date < today) {
      await on(date, async () =>
        skipJob(office, await lockJob(office, job.id), { reason }),
      );
    }
  }
}
