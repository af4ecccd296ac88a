import { describe, expect, it } from 'vitest';

import { TUESDAYS } from '../support/company.js';
import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { ANA, openForm } from './visitor.js';

const server = useServer();

describe('the address', () => {
  it('is read as people type it and as browsers fill it', async () => {
    const form = await openForm(server);
    const read = async (typed) =>
      (
        await server.nobody.post(form.at('address-checks'), {
          postcode: '30301',
          ...typed,
        })
      ).address;

    expect(
      await read({ street: '418 maple ave', postcode: '30301-1234' }),
    ).toBe(ANA.address);
    expect(await read({ street: ANA.address })).toBe(ANA.address);
    expect(await read({ street: '418 Maple Ave Atlanta' })).toBe(ANA.address);
    expect(await read({ street: '3 Park Place Commons' })).toBe(
      '3 Park Place Commons, Atlanta, GA 30301',
    );
    expect(await read({ street: '418 Maple Ave, Atlanta', unit: 'b' })).toBe(
      '418 Maple Ave Unit B, Atlanta, GA 30301',
    );
  });

  it('needs the trash day where a ZIP has several', async () => {
    const form = await openForm(server);
    const fridays = await form.owner.post('C/zones', {
      ...TUESDAYS,
      serviceWeekday: 5,
    });

    const asked = await server.nobody.try.post(form.at('address-checks'), {
      street: '418 Maple Ave',
      postcode: '30301',
    });

    expect(asked.body.fields).toEqual({ zoneId: 'Choose the trash day' });
    expect((await form.enroll({ zoneId: fridays.id })).job.date).toBe(
      '2027-01-15',
    );
  });

  it("is never completed from a customer's", async () => {
    const form = await openForm(server);

    await form.enroll();

    expect(
      await server.nobody.get(form.at('addresses'), {
        q: '418 Map',
        postcode: '30301',
      }),
    ).toMatchObject({ town: 'Atlanta, GA', suggestions: [] });
  });

  it('joins the waitlist outside every zone, or where there are no plans yet', async () => {
    const { owner } = await openForm(server);
    const newOwner = await signUp(server);

    for (const [{ slug }, address] of [
      [owner, '9 Far Rd, 99999'],
      [newOwner, ANA.address],
    ]) {
      const answer = await server.nobody.post(`/public/${slug}/enrollments`, {
        ...ANA,
        address,
      });

      expect(answer).toEqual({
        customer: expect.objectContaining({ status: 'waitlist' }),
      });
    }
  });
});
