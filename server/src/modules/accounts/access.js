import { columnsOf, notFound, t, unauthorized } from '#platform';

import { Company, Device } from './models.js';

async function enter(ctx, companyId) {
  return ctx.for(await Company.of(ctx).findByPk(companyId));
}

// Read on every request, so that removing someone takes effect at once.
const callerSql = (companyColumns) => `
  SELECT company.*, devices.used_generation AS "usedGeneration",
    json_build_object(
      'deviceId', devices.id, 'userId', logins.id, 'role', logins.role,
      'name', logins.name, 'customerId', logins.customer_id, 'memberId', members.id
    ) AS actor
  FROM devices
  JOIN (SELECT ${companyColumns} FROM companies) AS company
    ON company.id = devices.company_id
  JOIN logins ON logins.id = devices.user_id AND logins.active
  LEFT JOIN members ON members.user_id = logins.id
  WHERE devices.company_id = $companyId AND devices.id = $deviceId`;

async function authenticate(rootCtx, token) {
  const claims = await rootCtx.signer.verify('access', String(token));

  if (!claims) throw unauthorized();

  const { companyId, deviceId, generation } = claims;
  const companies = Company.of(rootCtx);
  const [found] = await rootCtx.database.sql(callerSql(columnsOf(companies)), {
    companyId,
    deviceId,
  });

  if (!found) throw unauthorized();

  const { usedGeneration, actor, ...company } = found;
  const ctx = rootCtx.for(
    companies.build(company, { raw: true, isNewRecord: false }),
    actor,
  );

  if (generation > usedGeneration) {
    await Device.of(ctx).update(
      { usedGeneration: generation },
      { where: { id: deviceId } },
    );
  }

  return ctx;
}

async function visit(ctx, slug) {
  const where = { slug: slug.toLowerCase() };
  const company = await Company.of(ctx).findOne({ where });

  if (!company) throw notFound(t("We couldn't find that company"));

  return ctx.for(company);
}

/** How the platform gets a company's context: by token, slug or id. */
export const access = {
  authenticate,
  visit,
  enter,
  allCompanies: (ctx) => Company.of(ctx).findAll({ order: ['id'] }),
};
