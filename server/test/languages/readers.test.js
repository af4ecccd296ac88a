import { describe, expect, it } from 'vitest';

import { translatorFor } from '#platform';

import { addCustomer, openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const SPANISH = { 'Accept-Language': 'es-MX,es;q=0.9,en;q=0.8' };

describe('a refusal', () => {
  it("is in the request's language, field by field", async () => {
    const { owner } = await openCompany(server);
    const wrong = { name: '', address: '12 Oak St 30301', hasDog: 'maybe' };

    const spanish = await owner.try.post('C/customers', wrong, SPANISH);
    const english = await owner.try.post('C/customers', wrong);

    expect(spanish.body.fields).toEqual({
      name: 'Ingrese un nombre',
      hasDog: 'Falta este dato o no es válido',
    });
    expect(english.body.message).toBe('Enter a name');
  });
});

describe('a count', () => {
  it.each(['en', 'es'])(
    'has commas in %s, unlike an invoice number',
    (language) => {
      const t = translatorFor(language);

      expect(t('{{count}} on {{number}}', { count: 20700, number: 9618 })).toBe(
        '20,700 on 9618',
      );
    },
  );
});

describe("a customer's language", () => {
  it('is that of the page they signed up on', async () => {
    const { owner, plan } = await openCompany(server);

    await server.nobody.post(
      `/public/${owner.slug}/enrollments`,
      {
        name: 'Ana Ruiz',
        email: 'ana@example.com',
        address: '12 Oak St, Atlanta, GA 30301',
        planId: plan.id,
        bins: [{ type: 'trash', count: 1 }],
        acceptTerms: true,
      },
      SPANISH,
    );

    const [welcome] = await server.emailsTo('ana@example.com');

    expect(welcome.subject).toBe('Le damos la bienvenida a Sparkle Bins');
    expect(welcome.text).toContain(
      'limpiará sus botes cada semana, a partir del martes, 12 de enero',
    );
  });

  it('can be changed by the office, for that customer alone', async () => {
    const company = await openCompany(server);
    const ana = await addCustomer(company);
    const bob = await addCustomer(company);
    const path = `C/customers/${ana.id}`;

    const subjectsTo = async ({ email }) =>
      (await server.emailsTo(email)).map(({ subject }) => subject);

    await company.owner.patch(path, { language: 'es' });
    await server.travelTo('2027-01-11 15:05');

    expect(await company.owner.get(path)).toMatchObject({ language: 'es' });
    expect(await subjectsTo(ana)).toContain(
      'Limpiaremos sus botes el martes, 12 de enero',
    );
    expect(await subjectsTo(bob)).toContain(
      'We clean your bins on Tuesday, January 12',
    );
  });
});
