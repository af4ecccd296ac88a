import { msg } from '@curbloop/domain/language';
import { leftForCustomer } from '@curbloop/domain/onboarding/checklist';
import {
  isReminderDue,
  isReminderTime,
} from '@curbloop/domain/onboarding/reminders';
import { Op } from 'sequelize';

import { recordActivity } from '../customers/index.js';
import {
  notifyCustomers,
  refuseIfSwitchedOff,
  withdrawNotices,
} from '../notifications/index.js';
import { Onboarding } from './models.js';
import { describeTasks, describeVisit, SETUP_REMINDER } from './notices.js';
import { progressOf } from './progress.js';
import { announce } from './records.js';
import { reachableAmong, SETUP_LINK } from './welcome.js';

const idsOf = (all) => all.map(({ id }) => id);

const keyOf = (customerId, day) => `${customerId} ${day}`;

/** After the first clean it is billing's turn to ask for a card. */
export const canBeReminded = (progress) =>
  Boolean(progress.startedOn) &&
  progress.status === 'active' &&
  !progress.cleanedOn &&
  leftForCustomer(progress).length > 0;

/** Stops reminders that an outage has kept waiting. */
const withdrawReminders = (ctx, all) =>
  withdrawNotices(
    ctx,
    SETUP_REMINDER,
    all.flatMap(({ id, remindedOn }) =>
      remindedOn ? keyOf(id, remindedOn) : [],
    ),
  );

const remindedAmong = (ctx, customerIds) =>
  Onboarding.of(ctx).findAll({
    where: {
      customerId: customerIds,
      checkedOn: { [Op.ne]: null },
      remindedOn: { [Op.ne]: null },
    },
  });

/** A reminder names the next visit's date, so a change of visits outdates it. */
export async function withdrawOutdatedReminders(ctx, customerIds) {
  const reminded = await remindedAmong(ctx, customerIds);

  await withdrawReminders(
    ctx,
    reminded.map(({ customerId, remindedOn }) => ({
      id: customerId,
      remindedOn,
    })),
  );
}

export async function withdrawNeedlessReminders(ctx, customerIds) {
  const reminded = await remindedAmong(ctx, customerIds);

  if (reminded.length === 0) return;

  const all = await progressOf(
    ctx,
    reminded.map(({ customerId }) => customerId),
  );

  await withdrawReminders(
    ctx,
    all.filter((progress) => !canBeReminded(progress)),
  );
}

/** Gives the ids of those it reached. The key allows one a day. */
async function remind(ctx, all) {
  const today = ctx.today();

  await withdrawReminders(
    ctx,
    all.filter(({ remindedOn }) => remindedOn !== today),
  );

  const notices = await notifyCustomers(
    ctx,
    SETUP_REMINDER,
    all.map((progress) => ({
      ...SETUP_LINK,
      customer: progress,
      key: keyOf(progress.id, today),
      values: (reader) => ({
        date: describeVisit(
          progress.nextVisit >= today && progress.nextVisit,
          reader,
        ),
        tasks: describeTasks(leftForCustomer(progress), reader),
      }),
    })),
  );
  const customerIds = notices.map(({ customerId }) => customerId);

  await Onboarding.of(ctx).update(
    { remindedOn: today },
    { where: { customerId: customerIds } },
  );
  await announce(ctx, customerIds);

  return customerIds;
}

/** The office's reminder. It says how many were left out, and why. */
export async function remindNow(ctx, customerIds) {
  await refuseIfSwitchedOff(ctx, SETUP_REMINDER);

  const all = await progressOf(ctx, customerIds);
  const unfinished = all.filter(canBeReminded);
  const reachable = await reachableAmong(ctx, unfinished);
  const reminded = await remind(ctx, reachable);

  await recordActivity(
    ctx,
    reminded.map((customerId) => ({
      customerId,
      text: msg('Sent a setup reminder'),
    })),
  );

  return {
    sent: reminded.length,
    alreadyToday: reachable.length - reminded.length,
    unreachable: unfinished.length - reachable.length,
    nothingToDo: all.length - unfinished.length,
  };
}

/** Looks at each new customer once a day, since their visit may have moved. */
export async function sendDueReminders(ctx) {
  if (!isReminderTime(ctx.now(), ctx.company.timeZone)) return;

  const today = ctx.today();
  const rows = Onboarding.of(ctx);
  const where = { checkedOn: { [Op.lt]: today } };

  if (!(await rows.findOne({ where }))) return;

  await ctx.transaction(async () => {
    const unchecked = await rows.findAll({ where, order: ['id'], lock: true });
    const all = await progressOf(
      ctx,
      unchecked.map(({ customerId }) => customerId),
    );
    const over = all.filter(
      ({ stage, status }) => stage === 'complete' || status === 'cancelled',
    );

    await remind(
      ctx,
      all.filter(
        (progress) => canBeReminded(progress) && isReminderDue(progress, today),
      ),
    );

    await rows.update(
      { checkedOn: today },
      { where: { customerId: idsOf(all) } },
    );
    await rows.update(
      { checkedOn: null },
      { where: { customerId: idsOf(over) } },
    );
  });
}
