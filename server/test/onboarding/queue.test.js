import { countAtRisk } from '@curbloop/server/modules/onboarding';
import { describe, expect, it } from 'vitest';

import { addCustomer, uploadPhoto } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { newCustomer } from './support.js';

const server = useServer();

describe('the queue', () => {
  it('pages by first visit, and counts as at risk those that it lists', async () => {
    const { owner, company } = await newCustomer(server, {
      name: 'Later',
      firstDate: '2027-01-19',
    });

    await addCustomer(company, { name: 'Sooner' });
    await server.travelTo('2027-01-10 00:05');

    const first = await owner.get('C/onboarding', { limit: 1 });
    const second = await owner.get('C/onboarding', {
      limit: 1,
      cursor: first.nextCursor,
    });

    expect(first.items).toMatchObject([{ name: 'Sooner', stage: 'at_risk' }]);
    expect(second).toMatchObject({
      items: [{ name: 'Later', stage: 'needs_info' }],
      nextCursor: null,
    });
    expect(
      (await owner.get('C/onboarding', { stage: 'at_risk' })).items,
    ).toHaveLength(1);
    expect(await countAtRisk(await server.contextOf(owner))).toBe(1);
  });

  it('hides a snoozed customer until the day chosen', async () => {
    const { owner, path } = await newCustomer(server);

    expect(
      (await owner.try.patch(path, { snoozedUntil: '2027-01-08' })).status,
    ).toBe(422);

    await owner.patch(path, {
      snoozedUntil: '2027-01-09',
      note: 'Call Saturday',
    });

    expect((await owner.get('C/onboarding')).items).toEqual([]);
    expect(
      (await owner.get('C/onboarding', { stage: 'snoozed' })).items,
    ).toHaveLength(1);

    await server.travelTo('2027-01-09 08:00');

    expect((await owner.get('C/onboarding')).items).toMatchObject([
      { note: { text: 'Call Saturday' } },
    ]);
  });

  it('counts a missed first visit against success, even once it is made up', async () => {
    const { owner, checklist, finishSetup, firstJob, clean } =
      await newCustomer(server);
    const [{ label }] = (await owner.get('C/skip-reasons')).items;
    const { id } = await firstJob();

    await finishSetup();
    await server.travelTo('2027-01-12 10:00');
    await owner.post(`C/jobs/${id}/skip`, { reason: label });

    expect(await checklist()).toMatchObject({ stage: 'missed', visitId: id });
    expect((await owner.get('C/notifications')).items).toContainEqual(
      expect.objectContaining({ kind: 'first_visit_missed' }),
    );

    await owner.post(`C/jobs/${id}/rebook`, { date: '2027-01-13' });

    expect((await checklist()).stage).toBe('ready');

    await server.travelTo('2027-01-13 10:00');
    await clean();

    expect(await owner.get('C/onboarding/summary')).toMatchObject({
      daysToFirstClean: 5,
      firstVisitsSucceeded: 0,
      firstVisitsDue: 1,
    });
  });

  it('leaves a missed visit as it was when its rebooking is refused', async () => {
    const { owner, firstJob } = await newCustomer(server);
    const { id } = await firstJob();
    const visit = `C/jobs/${id}`;

    const rebook = async (date) =>
      (await owner.try.post(`${visit}/rebook`, { date })).status;

    await owner.put('C/skip-reasons', {
      items: [{ label: 'Locked gate', feeCents: 500 }],
    });
    await owner.post('C/closures', {
      name: 'Ice',
      kind: 'dropped',
      fromDate: '2027-01-15',
      toDate: '2027-01-15',
    });
    await server.travelTo('2027-01-12 10:00');
    await owner.post(`${visit}/skip`, { reason: 'Locked gate' });
    await server.travelTo('2027-01-13 10:00');

    expect(await rebook('2027-01-12')).toBe(422);
    expect(await rebook('2027-01-15')).toBe(422);
    expect((await owner.get(visit)).status).toBe('skipped');
    expect((await owner.get('C/invoices')).items).toMatchObject([
      { status: 'open', amountCents: 500 },
    ]);

    await owner.post(`${visit}/complete`, {
      photoPaths: [await uploadPhoto(owner)],
    });

    expect(await rebook('2027-01-14')).toBe(409);
    expect((await owner.get(visit)).status).toBe('done');
  });
});
