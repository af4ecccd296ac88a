import { Op } from 'sequelize';

import { EmailedCode, SignInLink } from './models.js';

export async function forgetExpiredSecrets(ctx) {
  const expired = { where: { expiresAt: { [Op.lt]: ctx.now() } } };

  await EmailedCode.of(ctx).destroy(expired);
  await SignInLink.of(ctx).destroy(expired);
}
