import { describe, expect, it } from 'vitest';

import { fileForm } from '../support/client.js';
import { openCompany } from '../support/company.js';
import { useServer } from '../support/use-server.js';
import { ANN, customersOf, runImport, tryImport, workbook } from './support.js';

const server = useServer();

const DRY = { dryRun: true };

describe("another product's export", () => {
  it.each([
    [
      'Jobber',
      `J-ID,Display Name,Main Phone #s,Mobile Phone #s,E-mails,Billing Street 1,Billing Zip code,Service Street 1,Service Street 2,Service City,Service State,Service Zip code,Archived
7,Ann Lee,404-555-0199,404-555-0101; 404-555-0102,"ann@example.com, bo@example.com",9 Other Rd,10001,5 Oak St,Apt 2,Atlanta,Georgia,30301,false`,
    ],
    [
      'Housecall Pro',
      `First Name,Last Name,Home Number,Mobile Number,Email,Do Not Service,Address_1 Street Line 1,Address_1 Street Line 2,Address_1 City,Address_1 State,Address_1 Postal Code
Ann,Lee,4045550199,="4045550101",ANN@example.com,FALSE,5 Oak St,Apt 2,Atlanta,GA,="30301"`,
    ],
    [
      'QuickBooks',
      workbook([
        ['Sparkle Bins'],
        ['Customer Contact List'],
        [],
        [
          'Customer full name',
          'Phone numbers',
          'Email',
          'Bill address',
          'Ship address',
        ],
        [
          'Ann Lee',
          'Phone: (404) 555-0101 Fax: (404) 555-0199',
          'ann@example.com',
          'Ann Lee\n5 Oak St\nApt 2\nAtlanta GA 30301\nUSA',
          '',
        ],
        [],
        ['Friday, Jan 08, 2027 10:02:11 AM GMT-5'],
      ]),
    ],
    [
      'Square',
      `First Name,Last Name,Email Address,Phone Number,Street Address 1,Street Address 2,City,State,Postal Code,Email Subscription Status
Ann,Lee,ann@example.com,'+14045550101,5 Oak St,Apt 2,,,30301-1234,unknown`,
    ],
    [
      'Google Contacts',
      `First Name,Last Name,Labels,E-mail 1 - Value,Phone 1 - Value,Address 1 - Street,Address 1 - City,Address 1 - Region,Address 1 - Postal Code
Ann,Lee,* myContacts,ann@example.com ::: bo@example.com,+1 404-555-0101 ::: 404-555-0199,5 Oak St Apt 2 ::: 9 Other Rd,Atlanta ::: Boston,GA ::: MA,30301 ::: 02134`,
    ],
  ])('from %s is mapped by itself', async (product, contents) => {
    const company = await openCompany(server);

    expect(await runImport(company, contents)).toMatchObject({
      product,
      created: 1,
      leftOut: 0,
    });
    expect(await customersOf(company)).toMatchObject([
      {
        name: 'Ann Lee',
        email: 'ann@example.com',
        phone: '+14045550101',
        address: '5 Oak St Apt 2, Atlanta, GA 30301',
        status: 'active',
        tags: [],
      },
    ]);
  });
});

describe("an owner's spreadsheet", () => {
  const HEADER = 'Name,Street,ZIP,Price,Next visit';
  const CLEAN = `${HEADER}\nJosé Peña,5 Oak St,30301,20,2027-01-19\n`;

  it('gives the same result however it was saved', async () => {
    const company = await openCompany(server);

    const variants = [
      CLEAN,
      ...[';', '\t', '|', ' , '].map((mark) => CLEAN.replaceAll(',', mark)),
      `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
      `My customers, January\n\n${CLEAN.replace('\n', '\n,,,,\n')}\n\n`,
      CLEAN.replace(HEADER, HEADER.toUpperCase()),
      ...['$20.00', '"20,00"', '20 USD'].map((price) =>
        CLEAN.replace(',20,', `,${price},`),
      ),
      ...[
        '1/19/27',
        '01/19/2027 08:00',
        '"Tuesday, January 19, 2027"',
        '19-Jan-27',
        '46406',
      ].map((date) => CLEAN.replace('2027-01-19', date)),
      workbook([
        HEADER.split(','),
        [
          'José Peña',
          '5 Oak St',
          30301,
          19.999999999999996,
          new Date('2027-01-19'),
        ],
      ]),
    ];

    for (const variant of variants) {
      expect(
        await runImport(company, variant, DRY),
        String(variant),
      ).toMatchObject({
        problems: [],
        examples: {
          created: [
            {
              name: 'José Peña',
              address: '5 Oak St, Atlanta, GA 30301',
              totalCents: 2000,
              firstDate: '2027-01-19',
            },
          ],
        },
      });
    }
  });

  it('is refused with the cause where it cannot be read', async () => {
    const company = await openCompany(server);

    for (const [contents, cause] of [
      ['', /no customers/],
      [HEADER, /no customers/],
      [Buffer.from(CLEAN, 'latin1'), /Row 2 .* UTF-8/],
      [`${CLEAN}"Bo,6 Oak St,30301`, /Row 3 .* quote/],
      ['Name,Email\nAnn,ann@example.com', /street address/],
      [workbook([['Name']]).subarray(0, 40), /could not be opened/],
      [`Name,Street\n${'a,b\n'.repeat(50_001)}`, /more than 50,000 rows/],
    ]) {
      const { status, body } = await tryImport(company, contents);

      expect([status, body.message]).toEqual([
        422,
        expect.stringMatching(cause),
      ]);
    }

    expect(await customersOf(company)).toEqual([]);
  });

  it('has each doubtful row left out, by number and cause', async () => {
    const { created, problems, problemCsv } = await runImport(
      await openCompany(server),
      `${HEADER},Plan
Ann,5 Oak St,30301,1.234,,
Bo,6 Oak St,30301,,02/03/2027,
Cy,7 Oak St,30301,,26/01/2027,

Di,PO Box 8,30301,,,
Lee, Ed,9 Oak St,30301,,,Weekly
=Flo,10 Oak St,30301,,,Gold`,
      DRY,
    );

    expect(created).toBe(0);
    expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
      [
        /^2 .*not an amount/,
        /^3 .*day before the month/,
        /^4 .*day before the month/,
        /^6 .*PO box/,
        /^7 .*more cells/,
        /^8 .*no plan called "Gold"/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
    expect(problemCsv).toContain(",'=Flo,10 Oak St");
  });

  it('can have its mapping corrected', async () => {
    const company = await openCompany(server);
    const contents = 'Who,Name,Where\nAnn Lee,Rex,"5 Oak St, Atlanta GA 30301"';

    expect((await tryImport(company, contents)).body.columns).toMatchObject([
      { heading: 'Who', field: null, sample: 'Ann Lee' },
      { field: 'name' },
      { field: null },
    ]);

    await runImport(company, contents, { mapping: 'name,,address' });

    expect(await customersOf(company)).toMatchObject([
      { name: 'Ann Lee', email: null },
    ]);
  });

  it('can start from a template whose every column is known', async () => {
    const company = await openCompany(server);
    const template = await company.owner.get('C/customer-imports/template');
    const { columns } = await runImport(company, `${template}Ann`, DRY);

    expect(
      new Set(columns.map(({ field }) => field).filter(Boolean)).size,
    ).toBe(columns.length);
  });

  it('has a lost leading zero repaired only where the state agrees', async () => {
    const company = await openCompany(server, {
      zone: { postcodes: ['02134'] },
    });
    const { problems } = await runImport(
      company,
      `Name,Street,State,ZIP
Ann,1 Oak St,,02134
Bo,2 Oak St,,02134-1001
Cy,3 Oak St,MA,2134
Di,4 Oak St,GA,2134
Ed,5 Oak St,,2134`,
    );

    expect(await customersOf(company)).toMatchObject(
      Array(3).fill({ postcode: '02134', status: 'active' }),
    );
    expect(problems).toMatchObject(
      [5, 6].map((row) => ({
        row,
        message: expect.stringContaining('2134 is too short'),
      })),
    );
  });
});

it("reads a file's name as a phone encodes it", async () => {
  const { owner, plan } = await openCompany(server);
  const name = encodeURIComponent('José 100% list\0.csv');

  await owner.post(
    'C/customer-imports',
    fileForm(ANN, name, { planId: plan.id }),
  );

  expect((await owner.get('C/customer-imports')).items).toMatchObject([
    { fileName: 'José 100% list.csv' },
  ]);
});
