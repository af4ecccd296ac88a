import { joinPath } from '@curbloop/domain/enrollment/signup';
import { msg } from '@curbloop/domain/language';

import { defineNotice } from '../notifications/index.js';

/** Signs its reader in, and opens the form filled from their own record. */
export const filledInLink = (ctx) => ({
  path: `${joinPath(ctx.company.slug)}?resume=1`,
  signIn: true,
});

export const UNFINISHED_SIGNUP = defineNotice({
  kind: 'unfinished_signup',
  group: 'onboarding',
  title: msg('Unfinished sign-up'),
  when: msg('Once, an hour after someone gives their details and stops'),
  subject: msg('Finish booking your bin cleaning'),
  body: msg(
    'Hi {{firstName}}, you were one step from clean bins at {{address}}. We kept your answers, so finishing takes a few taps. Nothing is booked or charged until you do.',
  ),
  action: msg('Finish booking'),
});

export const WAITLISTED = defineNotice({
  kind: 'waitlist_signup',
  group: 'onboarding',
  title: msg('On the waitlist'),
  when: msg('When someone joins the waitlist'),
  subject: msg("You're on the waitlist"),
  body: msg(
    "Hi {{firstName}}, {{companyName}} can't come to {{address}} yet. We'll write as soon as we can.",
  ),
});

export const INVITATION = defineNotice({
  kind: 'signup_invitation',
  group: 'onboarding',
  title: msg('Waitlist invitation'),
  when: msg('When you invite those waiting in a ZIP code'),
  subject: msg('We can clean your bins now'),
  body: msg(
    'Good news, {{firstName}}: {{companyName}} now has room for {{address}}. Your details are filled in, so just choose a plan and a first day.',
  ),
  action: msg('Choose your plan'),
});
