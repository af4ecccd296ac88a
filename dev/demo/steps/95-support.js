import { addDays } from '@curbloop/domain/dates';
import { Login } from '@curbloop/server/modules/accounts';

import {
  answerTicket,
  openTicket,
} from '../../../server/src/modules/support/tickets.js';
import { testEmailOf } from '../logins.js';
import { timeOn } from '../times.js';

const TICKETS = [
  {
    role: 'owner',
    daysAgo: 12,
    subject: 'New price not showing for existing customers',
    body: "I raised a plan by $2 last week, but this week's invoices still have the old price.",
    answer:
      'Editing a plan only affects new sign-ups. For existing customers, go to Settings, Price changes. They get a notice, and the new price starts 7 to 30 days later.',
    close: true,
  },
  {
    role: 'customer',
    daysAgo: 3,
    subject: 'Saving a receipt as a PDF',
    body: 'My landlord pays me back for the cleaning. Can I get a receipt as a file?',
    answer:
      'Yes. Open Wallet and choose the invoice, and you can print its receipt or save it as a PDF.',
  },
  {
    role: 'owner',
    daysAgo: 1,
    subject: 'Which address file covers DeKalb County?',
    body: "We are adding two ZIP codes east of Decatur in the spring, and I'd like exact pins there from the first day.",
  },
];

/** Support's links to these are in the caught mail. */
export async function garnish({ ctx, at, today }) {
  for (const { role, daysAgo, answer, close, ...question } of TICKETS) {
    const email = testEmailOf(role);
    const { id, name } = await Login.of(ctx).findOne({ where: { email } });
    const asker = ctx.for(ctx.company, { userId: id, name, role });

    const thatDayAt = (time) => timeOn(addDays(today, -daysAgo), time);

    const ticket = await at(thatDayAt('09:40'), () =>
      openTicket(asker, question),
    );

    if (answer) {
      await at(thatDayAt('13:15'), () =>
        answerTicket(ctx, ticket, { body: answer, close }),
      );
    }
  }
}
