import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { describeStep } from '@curbloop/domain/messaging/words';

import { activeMembers } from '../accounts/index.js';
import { threadPath } from '../messaging/index.js';
import { alertUsers } from '../notifications/index.js';

/** Tells a driver who is still out what the office did about their report. */
export async function alertDriver(ctx, { driverId, threadId, reason }, step) {
  const [driver] = await activeMembers(ctx, { id: driverId });

  if (!driver?.shiftStartedAt || driver.id === ctx.actor.memberId) return;

  await alertUsers(
    ctx,
    { userIds: [driver.userId] },
    {
      kind: 'stop_report',
      path: threadPath(threadId),
      title: ({ t }) =>
        t('{{name}} answered your report: {{reason}}', {
          name: ctx.actor.name,
          reason: t(REPORT_REASONS[reason].label),
        }),
      body: ({ t }) => describeStep(step, t),
    },
  );
}
