import { defineSettings } from '#platform';

export const guideChoices = defineSettings('owner-guide', {
  skipsAddressFile: false,
  drivesAlone: false,
  sharedLink: false,
  dismissed: false,
});

const exists = (table, condition) =>
  `EXISTS (SELECT FROM ${table} WHERE company_id = $companyId AND ${condition})`;

/** A new owner's first steps, each worked out from the company's records. */
export async function readGuide(ctx) {
  const { skipsAddressFile, drivesAlone, sharedLink, dismissed } =
    await guideChoices.read(ctx);

  const [has] = await ctx.sql(
    `SELECT ${exists('plans', 'NOT archived')} AS plan,
       ${exists('zones', 'NOT archived')} AS zone,
       ${exists('address_files', 'true')} AS "addressFile",
       ${exists('customers', "status = 'active'")} AS customers,
       ${exists('members', "role = 'driver' AND active")} AS driver,
       ${exists('invites', "role = 'driver'")} AS invite,
       ${exists('customers', "origin = 'online'")} AS "signUp"`,
  );

  return {
    dismissed,
    steps: {
      plan: has.plan,
      zone: has.zone,
      depot: Boolean(ctx.company.depot),
      addressFile: has.addressFile || skipsAddressFile,
      customers: has.customers,
      driver: has.driver || has.invite || drivesAlone,
      signUpLink: has.signUp || sharedLink,
    },
  };
}
