import { REACTIONS } from '@curbloop/domain/messaging/messages';
import { activeMembers } from '@curbloop/server/modules/accounts';
import { Customer } from '@curbloop/server/modules/customers';
import { storePhoto } from '@curbloop/server/modules/media';
import { notifyCustomers } from '@curbloop/server/modules/notifications';
import { Route } from '@curbloop/server/modules/routing';
import { Job } from '@curbloop/server/modules/schedule';

import { actOnReport } from '../../../server/src/modules/dispatch/actions.js';
import { fileReport } from '../../../server/src/modules/dispatch/file-report.js';
import { routePosts } from '../../../server/src/modules/dispatch/route-posts.js';
import { teamIn } from '../../../server/src/modules/messaging/access.js';
import { acknowledge } from '../../../server/src/modules/messaging/announcements.js';
import {
  react,
  setPinned,
} from '../../../server/src/modules/messaging/changing.js';
import { createGroup } from '../../../server/src/modules/messaging/groups.js';
import { postFromCustomer } from '../../../server/src/modules/messaging/inbox.js';
import {
  Message,
  Thread,
} from '../../../server/src/modules/messaging/models.js';
import { advanceMarks } from '../../../server/src/modules/messaging/reading.js';
import { sendMessage } from '../../../server/src/modules/messaging/sending.js';
import { openDirectThread } from '../../../server/src/modules/messaging/team-threads.js';
import { doneNotice } from '../../../server/src/modules/schedule/notices.js';
import { storeBinPhotos } from '../bin-photos.js';
import { CUSTOMER_TALK, DIRECT, GROUP, TEAM_TALK } from '../conversations.js';
import { testEmailOf } from '../logins.js';

const ago = ({ at, ctx }, minutes, work) =>
  at(ctx.now() - minutes * 60_000, work);

const upload = async (ctx, path) => storePhoto(ctx, await ctx.files.read(path));

async function playLine(
  { ctx, cast, photos },
  thread,
  [, who, text, extras = {}],
) {
  const { kind = 'text', channel = 'app' } = extras;
  const send = who === 'customer' ? postFromCustomer : sendMessage;
  const latest = () =>
    Message.of(ctx).findOne({
      where: { threadId: thread.id, seq: thread.lastSeq },
    });

  await send(cast[who], thread, {
    kind,
    channel,
    text,
    photoPath: extras.photo && (await upload(cast[who], photos[extras.photo])),
    replyToId: extras.isReply && (await latest()).id,
  });

  const sent = { thread, message: await latest() };

  for (const reaction of Object.keys(REACTIONS)) {
    for (const name of extras[reaction] ?? []) {
      await react(cast[name], sent, { reaction, on: true });
    }
  }

  for (const name of extras.acknowledged ?? []) {
    await acknowledge(cast[name], sent);
  }

  if (extras.pinned) await setPinned(cast[who], sent, true);
}

async function play(demo, thread, lines) {
  for (const line of lines) {
    await ago(demo, line[0], () => playLine(demo, thread, line));
  }

  const unread = lines.filter(([, , , extras]) => extras?.isUnread);
  const readSeq = thread.lastSeq - unread.length;
  const team = await teamIn(demo.ctx, thread);
  const readers = new Set([
    ...thread.userIds,
    ...team.map(({ userId }) => userId),
  ]);

  await advanceMarks(demo.ctx, thread, [...readers], readSeq);
  await thread.update({ officeReadSeq: readSeq, emailAt: null });
}

async function talkAmongTeam(demo) {
  const { ctx, cast } = demo;
  const idOf = (name) => cast[name].actor.memberId;

  for (const [key, lines] of Object.entries(TEAM_TALK)) {
    await play(demo, await Thread.of(ctx).findOne({ where: { key } }), lines);
  }

  const group = await ago(demo, GROUP.talk[0][0] + 1, () =>
    createGroup(cast[GROUP.people[0]], {
      name: GROUP.name,
      memberIds: GROUP.people.map(idOf),
    }),
  );
  const [one, other] = DIRECT.people;

  await play(demo, group, GROUP.talk);
  await play(demo, await openDirectThread(cast[one], idOf(other)), DIRECT.talk);
}

async function tellOfLastClean({ ctx, at }, email) {
  const customer = await Customer.of(ctx).findOne({ where: { email } });
  const job = await Job.of(ctx).findOne({
    where: { customerId: customer.id, status: 'done' },
    order: [['date', 'DESC']],
  });

  if (!job) return;

  const values = ({ format }) => ({ date: format.date(job.date) });

  await at(job.completedAt, () =>
    notifyCustomers(ctx, doneNotice, [
      { customer, values, path: '/visits', photoPaths: job.photoPaths },
    ]),
  );
}

async function talkWithCustomers(demo) {
  const { ctx, cast, as } = demo;
  const email = testEmailOf('customer');

  await tellOfLastClean(demo, email);

  const chosen = await ctx.sql(
    `SELECT threads.id FROM customers JOIN threads ON customer_id = customers.id
     WHERE customers.company_id = $companyId
       AND (email = $email OR status = 'active' AND phone IS NOT NULL AND last_seq = 0)
     ORDER BY email = $email DESC NULLS LAST, customers.created_at LIMIT $count`,
    { email, count: CUSTOMER_TALK.length },
  );

  for (const [index, { id }] of chosen.entries()) {
    const thread = await Thread.of(ctx).find(id);
    const customer = as(await Customer.of(ctx).find(thread.customerId));

    await play(
      { ...demo, cast: { ...cast, customer } },
      thread,
      CUSTOMER_TALK[index],
    );
  }
}

/** Each of today's routes is posted, and the first truck has sent two reports. */
async function reportFromRoutes(demo) {
  const { ctx, cast, today, photos } = demo;
  const routes = await Route.of(ctx).findAll({ where: { date: today } });

  for (const route of routes.filter(({ publishedAt }) => publishedAt)) {
    await demo.at(route.publishedAt, () =>
      routePosts['route.published'](ctx, { route }),
    );
  }

  const stops = await Job.of(ctx).findAll({
    where: { date: today, driverId: cast.Marcus.actor.memberId },
    order: ['sequence'],
  });
  const next = stops.find(({ status }) => status === 'scheduled');

  if (!next) return;

  const photoPath = await upload(cast.Marcus, photos.before);
  const damage = await ago(demo, 75, () =>
    fileReport(cast.Marcus, {
      reason: 'damaged_bin',
      jobId: stops[0].id,
      note: 'The lid hinge is cracked. Cleaned it anyway.',
      photoPath,
    }),
  );

  await ago(demo, 68, () =>
    actOnReport(cast.Priya, damage, { action: 'close' }),
  );
  await ago(demo, 4, () =>
    fileReport(cast.Marcus, {
      reason: 'bins_not_out',
      jobId: next.id,
      note: '',
    }),
  );
}

export async function garnish(demo) {
  const team = await activeMembers(demo.ctx);
  const [photos] = await storeBinPhotos(demo.ctx);
  const cast = Object.fromEntries(
    team.map((member) => [member.name.split(' ')[0], demo.as(member)]),
  );

  for (const scene of [talkAmongTeam, talkWithCustomers, reportFromRoutes]) {
    await scene({ ...demo, cast, photos });
  }
}
