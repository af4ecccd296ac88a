import { msg } from '../language.js';
import { commonValues, renderTemplate } from '../notices/templates.js';
import { withSender } from '../notices/texts.js';

export const MAX_STEPS = 12;

/** `status` is the one that a customer must keep to stay in the sequence. */
export const TRIGGERS = {
  enrolled: { label: msg('When someone signs up'), status: 'active' },
  cancelled: { label: msg('When someone cancels'), status: 'cancelled' },
  waitlist: {
    label: msg('When someone joins the waitlist'),
    status: 'waitlist',
  },
  manual: { label: msg('When you start it') },
};

/** What a step may use, besides the fields of every message. */
export const STEP_FIELDS = {
  signUpLink: msg('Sign-up link'),
  referralLink: msg('Their referral link'),
};

/** The customer filter that a drip applies, with its trigger's status. */
export const audienceOf = ({ trigger, audienceFilter }) => ({
  ...audienceFilter,
  status: TRIGGERS[trigger].status ?? audienceFilter.status,
});

export function stillMatches(campaign, customer) {
  const { status } = audienceOf(campaign);

  return !status || customer.status === status;
}

export const linkValues = (signUpLink, referralCode) => ({
  signUpLink,
  referralLink: `${signUpLink}?ref=${referralCode}`,
});

/** A step's `{subject, text}` for one customer. */
export function writeStep(step, customer, { company, format, signUpLink }) {
  const values = {
    ...commonValues(customer, company, format),
    ...linkValues(signUpLink, customer.referralCode),
  };
  const text = renderTemplate(step.template, values);

  if (step.channel === 'sms') {
    return { subject: null, text: withSender(text, company.name) };
  }

  return {
    subject: renderTemplate(step.subject ?? '', values) || company.name,
    text,
  };
}

const LIKENESSES = [
  (step, old) => step.template === old.template,
  (step, old) =>
    step.delayDays === old.delayDays && step.channel === old.channel,
  () => true,
];

/**
 * Edited steps in day order, each with an id. Runs remember steps by id, so a
 * step that comes without one takes that of the old step it is most like.
 */
export function identifySteps(edited, previous, newId) {
  const steps = edited.map((step) => ({ ...step }));
  const isFree = (old) => steps.every(({ id }) => id !== old.id);

  for (const isLike of LIKENESSES) {
    for (const step of steps) {
      step.id ??= previous.find((old) => isFree(old) && isLike(step, old))?.id;
    }
  }

  return steps
    .map((step) => ({ ...step, id: step.id ?? newId() }))
    .sort((first, second) => first.delayDays - second.delayDays);
}
