import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';

import { DEVICE_IDLE_DAYS } from './devices.js';
import { Device, EmailedCode, SignInLink } from './models.js';

export async function forgetExpiredSecrets(ctx) {
  const expired = { where: { expiresAt: { [Op.lt]: ctx.now() } } };
  const idleSince = subDays(ctx.now(), DEVICE_IDLE_DAYS);

  await EmailedCode.of(ctx).destroy(expired);
  await SignInLink.of(ctx).destroy(expired);
  await Device.of(ctx).destroy({
    where: { lastSeenAt: { [Op.lt]: idleSince } },
  });
}
