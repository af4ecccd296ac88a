import { addMember, createCompany } from '@curbloop/server/modules/accounts';

import { DEMO } from './logins.js';

const TEAM = [
  { name: 'Dana Whitfield' },
  { name: 'Priya Raman' },
  { name: 'Marcus Bell', truckName: 'Truck 1' },
  { name: 'Elena Ortiz', truckName: 'Truck 2' },
  { name: 'Theo Nguyen', truckName: 'Truck 3' },
].map((person, index) => ({
  ...person,
  role: DEMO.logins[index].role,
  email: DEMO.logins[index].email,
  phone: `+1678555010${index + 1}`,
  password: DEMO.password,
}));

/** Founds the demo company and hires its team. */
export async function foundCompany(rootCtx) {
  const [owner, ...others] = TEAM;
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
