import { homesNear } from '@curbloop/server/modules/places';
import { describe, expect, it } from 'vitest';

import { fileForm } from '../support/client.js';
import { addCustomer, openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const COUNTY = `number,street,city,state,zip,lat,lng
100,MAPLE AVE,Atlanta,GA,30301,33.84,-84.47
200,MAPLE AVE,Atlanta,GA,30301,33.84,-84.466
200,MAPLE AVE,Atlanta,GA,30301,33.8401,-84.4661
100,N MAIN ST,Atlanta,GA,30301,33.85,-84.47
100,S MAIN ST,Atlanta,GA,30301,33.83,-84.47
,MAPLE AVE,Atlanta,GA,30301,33.84,-84.47
7,FAR RD,Atlanta,GA,30312,33.74,-84.37
`;

const upload = (owner, text = COUNTY) =>
  owner.try.post('C/address-points', fileForm(text, 'county.csv'));

const place = (client, street) =>
  client.post('/geocode', { address: `${street}, Atlanta, GA 30301` });

describe('geocoding', () => {
  it('gives the middle of the ZIP, or nulls for one that is unknown', async () => {
    expect(await place(server.nobody, '100 Maple Ave')).toMatchObject({
      lat: 33.8444,
      lng: -84.4741,
      postcode: '30301',
    });
    expect(
      await server.nobody.post('/geocode', { address: '1 Far Rd 99999' }),
    ).toMatchObject({ lat: null, lng: null, postcode: '99999' });
  });

  it('asks for a correction of an unusable address', async () => {
    const { status, body } = await server.nobody.try.post('/geocode', {
      address: 'the blue house',
    });

    expect(status).toBe(422);
    expect(body.fields.address).toMatch(/ZIP code/);
  });

  it("uses the caller's own address points, and nobody else's", async () => {
    const { owner } = await openCompany(server);
    const other = await openCompany(server);

    await upload(owner);

    const sources = async (client) => {
      const streets = [
        '100 Maple Avenue',
        '100 Maple',
        '100B Maple Ave',
        '150 Maple Ave',
        '300 Maple Ave',
        '100 Maple Ct',
        '100 Main St',
      ];
      const places = await Promise.all(
        streets.map((street) => place(client, street)),
      );

      return places.map(({ pinSource }) => pinSource);
    };

    expect(await sources(owner)).toEqual([
      ...Array(3).fill('address_point'),
      'interpolated',
      ...Array(3).fill('postcode'),
    ]);
    expect(new Set(await sources(other.owner))).toEqual(new Set(['postcode']));
  });
});

describe('an address file', () => {
  it.each([
    [{}, { lat: 33.84, lng: -84.47, pinSource: 'address_point' }],
    [
      { lat: 33.9, lng: -84.5 },
      { lat: 33.9, lng: -84.5, pinSource: 'manual' },
    ],
  ])('places the depot, unless a person has: %j', async (pin, expected) => {
    const { owner } = await openCompany(server);

    await owner.patch('C', {
      depot: { address: '100 Maple Ave 30301', ...pin },
    });
    await upload(owner);

    expect((await owner.get('C')).depot).toMatchObject(expected);
  });

  it("is kept to the company's ZIPs, a point for each building", async () => {
    const { owner } = await openCompany(server);

    expect((await upload(owner)).body).toMatchObject({
      imported: 4,
      skipped: 3,
      skippedAs: { elsewhere: 1, unusable: 1, repeated: 1 },
    });
    expect((await upload(owner)).body.imported).toBe(4);
    expect((await owner.get('C/address-points')).files).toMatchObject([
      { points: 4 },
    ]);
  });

  it('places existing and future customers, but leaves pins placed by hand', async () => {
    const company = await openCompany(server);
    const { owner } = company;
    const before = await addCustomer(company, {
      address: '100 Maple Avenue, 30301',
    });
    const byHand = await addCustomer(company, {
      address: '100 N Main St, 30301',
      lat: 33.851,
      lng: -84.471,
    });

    expect(await owner.get('C/customers/approximate-pins')).toMatchObject({
      exact: 1,
      items: [{ id: before.id }],
    });
    expect((await upload(owner)).body.pinsMoved).toBe(1);

    expect(await owner.get(`C/customers/${before.id}`)).toMatchObject({
      lat: 33.84,
      lng: -84.47,
    });
    expect((await owner.get(`C/customers/${byHand.id}`)).lat).toBe(33.851);
    expect(
      (await addCustomer(company, { address: '200 maple ave 30301' })).lng,
    ).toBe(-84.466);
  });

  it.each([
    [
      'OpenAddresses',
      'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n-84.47,33.84,100,Maple Avenue,,,,,30301,,ab',
    ],
    [
      'the national database',
      'OID_,Add_Number,AddNo_Full,StNam_Full,Unit,Post_City,State,Zip_Code,Longitude,Latitude\n1,100,100,Maple Avenue,,ATLANTA,GA,30301,-84.47,33.84',
    ],
    [
      'GeoJSON without ZIPs',
      JSON.stringify({
        type: 'Feature',
        properties: {
          number: '100',
          street: 'MAPLE AVE',
          city: 'Atlanta',
          postcode: '',
        },
        geometry: { type: 'Point', coordinates: [-84.47, 33.84] },
      }),
    ],
    [
      'a spreadsheet',
      '\ufeffSite addresses\r\n\r\nFull Address;ZIP;Y;X\r\n100 Maple Ave;30301.0;33,84;-84,47\r\n;;;\r\n',
    ],
  ])('is read from %s', async (_, text) => {
    const { owner } = await openCompany(server);

    expect((await upload(owner, text)).body).toMatchObject({
      imported: 1,
      skipped: 0,
    });
    expect(await place(owner, '100 Maple Ave')).toMatchObject({
      lat: 33.84,
      lng: -84.47,
    });
  });

  it.each([
    ['number,street,zip,lat\n1,Oak St,30301,33.8', /no column for: longitude/],
    [
      'number,street,zip,x,y\n1,Oak St,30301,2228391.2,1369034.7',
      /not degrees/,
    ],
    ['number,street,zip,lat,lng\n1,Oak St,30301,-84.47,33.84', /swapped/],
    [
      'number,street,zip,lat,lng\n1,Oak St,30312,33.74,-84.37',
      /your ZIP codes/,
    ],
    [`${COUNTY}1,"Oak St,Atlanta,GA,30301,33.8,-84.4`, /Row 9/],
    [
      '{"type": "FeatureCollection", "features": []}',
      /one feature on each line/,
    ],
  ])('names what is wrong, and changes nothing (%#)', async (text, message) => {
    const { owner } = await openCompany(server);
    const { status, body } = await upload(owner, text);

    expect(status).toBe(422);
    expect(body.message).toMatch(message);
    expect((await owner.get('C/address-points')).files).toEqual([]);
  });

  it('gives suggestions, dots and neighbours until it is removed', async () => {
    const { owner } = await openCompany(server);
    const ctx = await server.contextOf(owner);
    const suggest = async (q) =>
      (await owner.get('C/address-points/suggestions', { q })).items.map(
        ({ street }) => street,
      );
    const neighbours = async (metres) =>
      (
        await homesNear(ctx, [{ lat: 33.84, lng: -84.467 }], {
          metres,
          limit: 9,
        })
      ).map(({ streetLine }) => streetLine);

    await upload(owner);

    expect(await suggest('100 ma')).toEqual([
      '100 Maple Ave',
      '100 N Main St',
      '100 S Main St',
    ]);
    expect(await suggest('100 North Main Str')).toEqual(['100 N Main St']);
    expect(await neighbours(150)).toEqual(['200 Maple Ave']);
    expect(await neighbours(400)).toEqual(['200 Maple Ave', '100 Maple Ave']);
    expect((await owner.get('C/address-points/dots')).dots).toHaveLength(4);
    expect(
      (await owner.get('C/address-points/dots', { lat: 33.87, lng: -84.47 }))
        .dots,
    ).toEqual([[33.85, -84.47]]);

    const [file] = (await owner.get('C/address-points')).files;

    await owner.delete(`C/address-files/${file.id}`);

    expect(await suggest('100 ma')).toEqual([]);
  });
});
