import { describe, expect, it } from 'vitest';

import { openCompany, TUESDAYS, WEEKLY } from '../support/company.js';
import { hire, signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

describe('plans', () => {
  it('are billed per visit unless the owner says otherwise', async () => {
    const { plan } = await openCompany(server);

    expect(plan).toMatchObject({ ...WEEKLY, billingMode: 'per_visit' });
  });

  it('can be archived, and filtered by that', async () => {
    const { owner, plan } = await openCompany(server);

    await owner.patch(`C/plans/${plan.id}`, { archived: true });

    expect((await owner.get('C/plans', { archived: false })).items).toEqual([]);
    expect((await owner.get('C/plans')).items).toEqual([
      { ...plan, archived: true },
    ]);
  });

  it('refuse monthly billing for a single clean, and save nothing', async () => {
    const owner = await signUp(server);

    const { status, body } = await owner.try.post('C/plans', {
      ...WEEKLY,
      frequency: 'one_time',
      billingMode: 'monthly',
    });

    expect(status).toBe(422);
    expect(body.fields).toHaveProperty('billingMode');
    expect((await owner.get('C/plans')).items).toEqual([]);
  });

  it('of another company are not found', async () => {
    const { plan } = await openCompany(server);
    const rival = await signUp(server);

    const edit = await rival.try.patch(`C/plans/${plan.id}`, { priceCents: 1 });

    expect(edit.status).toBe(404);
  });
});

describe('zones', () => {
  it('keep each ZIP once, with its leading zero and without +4', async () => {
    const { zone } = await openCompany(server, {
      zone: { postcodes: ['02134', '02134-1001', ' 30301 '] },
    });

    expect(zone.postcodes).toEqual(['02134', '30301']);
  });

  it('page in weekday order, with none repeated or missed', async () => {
    const owner = await signUp(server);

    for (const serviceWeekday of [4, 1, 1, 6, 2]) {
      await owner.post('C/zones', { ...TUESDAYS, serviceWeekday });
    }

    const first = await owner.get('C/zones', { limit: 1 });
    const rest = await owner.get('C/zones', { cursor: first.nextCursor });
    const zones = [...first.items, ...rest.items];

    expect(zones.map((zone) => zone.serviceWeekday)).toEqual([1, 1, 2, 4, 6]);
    expect(rest.nextCursor).toBeNull();
  });

  it('lose their usual driver when that driver is removed', async () => {
    const { owner, zone } = await openCompany(server);
    const { memberId } = await hire(server, owner, 'driver');

    await owner.patch(`C/zones/${zone.id}`, { usualDriverId: memberId });
    await owner.delete(`C/members/${memberId}`);

    expect((await owner.get(`C/zones/${zone.id}`)).usualDriverId).toBeNull();
  });
});
