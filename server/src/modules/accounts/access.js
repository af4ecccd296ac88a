import { notFound, t, unauthorized } from '#platform';

import { Company, Device } from './models.js';

async function enter(ctx, companyId) {
  return ctx.for(await Company.of(ctx).findByPk(companyId));
}

// Read on every request, so that removing someone takes effect at once.
const ACTOR = `
  SELECT devices.id AS "deviceId", devices.used_generation AS "usedGeneration",
         logins.id AS "userId", logins.role, logins.name,
         logins.customer_id AS "customerId", members.id AS "memberId"
  FROM devices
  JOIN logins ON logins.id = devices.user_id AND logins.active
  LEFT JOIN members ON members.user_id = logins.id
  WHERE devices.company_id = $companyId AND devices.id = $deviceId`;

async function authenticate(rootCtx, token) {
  const claims = await rootCtx.signer.verify('access', String(token));

  if (!claims) throw unauthorized();

  const { companyId, deviceId, generation } = claims;
  const [ctx, [found]] = await Promise.all([
    enter(rootCtx, companyId),
    rootCtx.database.sql(ACTOR, { companyId, deviceId }),
  ]);

  if (!found) throw unauthorized();

  const { usedGeneration, ...actor } = found;

  if (generation > usedGeneration) {
    await Device.of(ctx).update(
      { usedGeneration: generation },
      { where: { id: deviceId } },
    );
  }

  return ctx.for(ctx.company, actor);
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
