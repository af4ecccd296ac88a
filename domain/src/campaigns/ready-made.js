import { msg } from '../language.js';

const email = (delayDays, subject, template) => ({
  delayDays,
  channel: 'email',
  subject,
  template,
});

const text = (delayDays, template) => ({ delayDays, channel: 'sms', template });

export const READY_MADE = {
  welcome: {
    name: msg('Welcome series'),
    hint: msg('Tips that make the first month go well'),
    trigger: 'enrolled',
    steps: [
      text(
        0,
        msg(
          'Thanks for joining {{companyName}}, {{firstName}}! Save this number and text us any time.',
        ),
      ),
      email(
        3,
        msg('Three ways to keep your bins fresh'),
        msg(
          'Hi {{firstName}},\n\nA clean bin stays fresh for longer if you:\n\n1. Tie every bag.\n2. Keep the lid shut, and the bin in the shade.\n3. Leave it open to dry for an hour after our visit.\n\nSee you at the curb,\n{{companyName}}',
        ),
      ),
      email(
        30,
        msg('How are we doing, {{firstName}}?'),
        msg(
          'Hi {{firstName}},\n\nYou have been with us for a month. If anything could be better, reply and tell us. We read every answer.\n\nThank you,\n{{companyName}}',
        ),
      ),
    ],
  },

  winBack: {
    name: msg('Win-back'),
    hint: msg('Invite people back after they cancel'),
    trigger: 'cancelled',
    steps: [
      email(
        14,
        msg('Could we have done better?'),
        msg(
          'Hi {{firstName}},\n\nWe were sorry to see you go. If we got something wrong, reply and we will put it right.\n\n{{companyName}}',
        ),
      ),
      email(
        45,
        msg('How are those bins smelling, {{firstName}}?'),
        msg(
          'Hi {{firstName}},\n\nIt has been a while since we cleaned the bins at {{address}}. Coming back takes a minute:\n\n{{signUpLink}}\n\n{{companyName}}',
        ),
      ),
      text(
        90,
        msg('Miss your clean bins, {{firstName}}? Pick a day: {{signUpLink}}'),
      ),
    ],
  },

  waitlist: {
    name: msg('Waitlist'),
    hint: msg('Keep in touch until you reach their street'),
    trigger: 'waitlist',
    steps: [
      email(
        2,
        msg('Help us reach your street sooner'),
        msg(
          'Hi {{firstName}},\n\nWe open new areas where the most people are waiting. Pass this link to a neighbor, and yours moves up the list:\n\n{{signUpLink}}\n\n{{companyName}}',
        ),
      ),
      email(
        45,
        msg('You are still on our list'),
        msg(
          'Hi {{firstName}},\n\nWe have not forgotten {{address}}. We will write as soon as you can book.\n\n{{companyName}}',
        ),
      ),
    ],
  },

  referral: {
    name: msg('Ask for a referral'),
    hint: msg('Give each customer their own link to share'),
    trigger: 'manual',
    audienceFilter: { status: 'active' },
    steps: [
      email(
        0,
        msg('Know a neighbor with smelly bins?'),
        msg(
          'Hi {{firstName}},\n\nIf you like coming home to clean bins, would you tell a neighbor? Here is your own link, so that we know who to thank:\n\n{{referralLink}}\n\n{{companyName}}',
        ),
      ),
      text(5, msg('Share clean bins with a neighbor: {{referralLink}}')),
    ],
  },
};

/** One of `READY_MADE` as a new campaign, in the owner's language. */
export function draftFrom({ name, trigger, audienceFilter, steps }, t) {
  const translate = (words) => words && t(words, { skipInterpolation: true });

  return {
    kind: 'drip',
    name: t(name),
    trigger,
    audienceFilter,
    steps: steps.map((step) => ({
      ...step,
      subject: translate(step.subject),
      template: translate(step.template),
    })),
  };
}
