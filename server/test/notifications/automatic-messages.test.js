import { templateProblem } from '@curbloop/domain/notices/templates';
import { measureText } from '@curbloop/domain/notices/texts';
import { describe, expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { setUp } from './support.js';

const server = useServer();

const NOTE = 'C/automatic-messages/test_note';

describe("the owner's wording", () => {
  it('reaches each reader in their language, until it is restored', async () => {
    const { owner, customer, notify } = await setUp(server, { language: 'es' });
    const values = ({ format }) => ({ day: format.date('2027-01-12') });

    await owner.put(`${NOTE}/en`, { subject: 'Hello', body: 'On {{day}}' });
    await owner.put(`${NOTE}/es`, { subject: 'Hola', body: 'El {{day}}' });
    await notify({ values });

    expect(await server.emailsTo(customer.email)).toMatchObject([
      {
        subject: 'Hola',
        text: expect.stringContaining('El martes, 12 de enero'),
      },
    ]);
    expect((await owner.delete(`${NOTE}/es`)).wordings).toMatchObject({
      en: { isEdited: true },
      es: { isEdited: false, body: expect.stringContaining('{{day}}') },
    });
  });

  it('is refused where it names a field that the message lacks', async () => {
    const { owner } = await setUp(server);

    const { body } = await owner.try.put(`${NOTE}/en`, {
      subject: 'Hi',
      body: '{{gateCode}}',
    });

    expect(body.fields).toEqual({
      body: 'This message has no field called "gateCode"',
    });
  });

  it('is not sent while the message is switched off', async () => {
    const { owner, notify, outcomes } = await setUp(server);

    await owner.patch(NOTE, { enabled: false });

    expect(await notify()).toEqual([]);
    expect(await outcomes()).toEqual([]);
  });
});

describe('every standard message', () => {
  it('can be saved as it is, previewed in full and texted cheaply', async () => {
    const { owner } = await setUp(server);
    const { items } = await owner.get('C/automatic-messages');

    for (const { kind, fields, wordings } of items) {
      const { subject, body, sample } = wordings.en;

      expect(templateProblem(subject + body, fields), kind).toBeNull();
      expect(Object.keys(sample), kind).toEqual(
        expect.arrayContaining(Object.keys(fields)),
      );
      expect(measureText(body).costly, kind).toEqual([]);
    }
  });

  it("names its fields in the owner's language", async () => {
    const { owner } = await setUp(server);
    const { items } = await owner.get('C/automatic-messages', undefined, {
      'Accept-Language': 'es',
    });

    expect(items.find(({ kind }) => kind === 'welcome').fields).toMatchObject({
      date: 'Fecha de la visita',
    });
  });
});
