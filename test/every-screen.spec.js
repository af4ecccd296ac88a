import { expect, test } from '@playwright/test';

import { unsubscribeLink } from '../server/src/modules/notifications/unsubscribe-links.js';
import { createTicketLink } from '../server/src/modules/support/links.js';
import { startDemo } from '../server/test/every-route/requests.js';
import {
  inviteTokenFor,
  signInLinkFor,
} from '../server/test/support/people.js';
import { registeredScreens } from './support/screens.js';
import { startTour } from './support/tour.js';

/** A screen is visited by the first of these who may open it. */
const PEOPLE = ['visitor', 'owner', 'driver', 'customer'];

/** The owner has no route, and some screens differ by who opens them. */
const VISITED_BY = {
  Stop: ['driver'],
  Today: ['owner', 'driver'],
  Finished: ['driver'],
  More: ['owner', 'driver'],
  Messages: ['owner', 'driver', 'customer'],
  Help: ['owner', 'driver', 'customer'],
  Invoice: ['owner', 'customer'],
  Notifications: ['owner', 'customer'],
  Reschedule: ['owner', 'customer'],
  Settings: ['owner', 'customer'],
};

const LOOKS = [
  { width: 320, colorScheme: 'light' },
  { width: 1280, colorScheme: 'light' },
  { width: 320, colorScheme: 'dark' },
  { width: 1280, colorScheme: 'dark' },
];

const tokenOf = (link) => link.split('/').at(-1);

const firstOf =
  (list) =>
  async ({ client }) => ({ id: (await client.get(list)).items[0].id });

/** What fills each path's parameters. A new one must be added here. */
const PARAMS = {
  AutomaticMessage: () => ({ kind: 'welcome' }),
  Campaign: firstOf('C/campaigns'),
  Conversation: firstOf('C/threads'),
  Customer: firstOf('C/customers'),
  GiftCard: firstOf('C/gift-cards'),
  ImportDetail: firstOf('C/customer-imports'),
  Invoice: firstOf('C/invoices'),
  Ticket: firstOf('C/tickets'),
  Visit: firstOf('C/jobs?status=done'),

  async Stop({ client, ctx }) {
    const { items } = await client.get('C/jobs', { date: ctx.today() });

    return { id: items.find(({ sequence }) => sequence === 2).id };
  },

  async NewCustomer({ client }) {
    const { items } = await client.get('C/onboarding');

    return { customerId: items[0].customerId };
  },

  async AcceptInvite({ server, client }) {
    const email = 'new.driver@example.com';

    await client.post('C/invites', { name: 'Nia New', email, role: 'driver' });

    return { token: await inviteTokenFor(server, email) };
  },

  async AnswerTicket(demo) {
    const ticket = await PARAMS.Ticket(demo);

    return { token: tokenOf(await createTicketLink(demo.ctx, ticket)) };
  },

  async Gift({ client }) {
    const { code } = await client.post('C/gift-cards', {
      kind: 'digital',
      initialCents: 5000,
      recipientEmail: 'friend@example.com',
    });

    return { query: `?code=${code}` };
  },

  SignInLink: async ({ server, client }) => ({
    token: tokenOf(await signInLinkFor(server, client)),
  }),

  Unsubscribe: ({ ctx, client }) => ({
    token: tokenOf(unsubscribeLink(ctx, client.userId)),
  }),
};

async function pathTo({ name, path }, demo) {
  const { query = '', ...params } = {
    slug: demo.ctx.company.slug,
    ...(await PARAMS[name]?.(demo)),
  };

  const filled = path.replace(/:(\w+)/g, (_, param) => {
    expect(params, `The parameters of ${name}`).toHaveProperty(param);

    return params[param];
  });

  return filled + query;
}

function visitorsOf({ name, roles }) {
  const allowed = PEOPLE.filter((who) => roles.includes(who));
  const chosen = allowed.filter((who) => VISITED_BY[name]?.includes(who));

  expect(allowed, `Who may open ${name}`).not.toEqual([]);

  return chosen.length > 0 ? chosen : [allowed[0]];
}

// In one worker, so that the demo company is made once.
test.describe.configure({ mode: 'default', timeout: 300_000 });

let server;
let signIn;

test.beforeAll(async () => {
  ({ server, signIn } = await startDemo());
});

test.afterAll(() => server?.close());

for (const who of PEOPLE) {
  test(`the ${who}'s screens are accessible, fit, and log no error`, async ({
    page,
  }) => {
    const client = await signIn(who === 'visitor' ? 'owner' : who);
    const demo = { server, client, ctx: await server.contextOf(client) };
    const tour = await startTour(page);
    const screens = (await registeredScreens()).filter((screen) =>
      visitorsOf(screen).includes(who),
    );

    if (who === 'visitor') {
      await tour.open(server.url);
    } else {
      await tour.open(await signInLinkFor(server, client));
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.waitForURL((url) => !url.pathname.startsWith('/link/'));
      await page.getByRole('navigation').waitFor();
    }

    // Each arrives at one width and is scanned at the other.
    for (const [index, screen] of screens.entries()) {
      await tour.goTo(screen.name, await pathTo(screen, demo));
      await expect(page).toHaveTitle(new RegExp(`^${screen.title}`));
      await tour.checkWidth();
      await tour.show(LOOKS[index % LOOKS.length]);
      await tour.checkWidth();
      await tour.scan();
    }

    expect(screens).not.toEqual([]);
    expect([...tour.faults, ...server.takeErrors()]).toEqual([]);
  });
}
