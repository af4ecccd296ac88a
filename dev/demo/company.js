import { addMember, createCompany } from '@curbloop/server/modules/accounts';

import { DEMO } from './logins.js';

const NAMES = [
  'Dana Whitfield',
  'Priya Raman',
  'Marcus Bell',
  'Elena Ortiz',
  'Theo Nguyen',
];

const OFFICE_SIZE = 2;

/** The test logins first, then as many more drivers as there are trucks. */
function inventMember(index) {
  const truck = index + 1 - OFFICE_SIZE;
  const { role, email } = NAMES[index]
    ? DEMO.logins[index]
    : { role: 'driver', email: `driver${truck}@curbloop.test` };

  return {
    name: NAMES[index] ?? `Driver ${truck}`,
    role,
    email,
    phone: `+16785550${101 + index}`,
    password: DEMO.password,
    ...(role === 'driver' && { truckName: `Truck ${truck}` }),
  };
}

/** Founds the demo company and hires its team. */
export async function foundCompany(rootCtx, { trucks }) {
  const [owner, ...others] = Array.from(
    { length: OFFICE_SIZE + trucks },
    (_, index) => inventMember(index),
  );
  const { company, member } = await createCompany(rootCtx, {
    ...DEMO,
    ...owner,
  });

  await member.update({ phone: owner.phone });
  await company.update({
    email: 'hello@peachtree.test',
    phone: '+16785550100',
    postalAddress: '100 Depot Way, Atlanta, GA 30318',
  });

  for (const person of others) await addMember(rootCtx.for(company), person);

  return company;
}
