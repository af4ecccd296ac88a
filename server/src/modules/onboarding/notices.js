import { msg } from '@curbloop/domain/language';

import { defineNotice } from '../notifications/index.js';

const SAMPLE_DATE = '2027-01-12';

const TASKS = {
  card: msg('add a card'),
  placementNote: msg('tell us where your bins will be'),
  pin: msg('mark your home on the map'),
};

/** "add a card and mark your home on the map" */
export const describeTasks = (items, { t, language }) =>
  new Intl.ListFormat(language).format(items.map((item) => t(TASKS[item])));

export function describeNextStep(items, reader) {
  const { t } = reader;

  return items.length > 0
    ? t('Before then, please {{tasks}}.', {
        tasks: describeTasks(items, reader),
      })
    : t('Just leave your bins out and empty that day.');
}

export const describeVisit = (date, { t, format }) =>
  date ? format.date(date) : t('a day still to be set');

export const WELCOME = defineNotice({
  kind: 'welcome',
  group: 'onboarding',
  title: msg('Welcome'),
  when: msg('When a customer starts a plan'),
  subject: msg('Welcome to {{companyName}}'),
  body: msg(
    'Welcome to {{companyName}}, {{firstName}}! Your first clean at {{address}} is on {{date}}. {{nextStep}}',
  ),
  action: msg('Get ready for your first clean'),
  fields: {
    date: msg('Visit date'),
    plan: msg('Plan'),
    price: msg('Price'),
    nextStep: msg('Next step'),
  },
  sample: (reader) => ({
    date: describeVisit(SAMPLE_DATE, reader),
    plan: reader.t('Weekly'),
    price: reader.format.money(2000),
    nextStep: describeNextStep(['placementNote'], reader),
  }),
});

export const WELCOME_BACK = defineNotice({
  kind: 'welcome_back',
  group: 'onboarding',
  title: msg('Welcome back'),
  when: msg('When someone you have cleaned for starts a plan again'),
  subject: msg('Welcome back to {{companyName}}'),
  body: msg(
    'Good to have you back, {{firstName}}! Your next clean at {{address}} is on {{date}}. {{nextStep}}',
  ),
  action: msg('Get ready for your next clean'),
  fields: WELCOME.fields,
  sample: WELCOME.sample,
});

export const SETUP_REMINDER = defineNotice({
  kind: 'setup_reminder',
  group: 'onboarding',
  title: msg('Setup reminder'),
  when: msg(
    'While something is missing: on days 1 and 3, and two days before the visit',
  ),
  subject: msg('Finish setting up for your first clean'),
  body: msg(
    'Hi {{firstName}}, your first clean is on {{date}}. Please take a minute to {{tasks}}.',
  ),
  action: msg('Finish setting up'),
  fields: { date: msg('Visit date'), tasks: msg('What is missing') },
  sample: (reader) => ({
    date: describeVisit(SAMPLE_DATE, reader),
    tasks: describeTasks(['card', 'placementNote'], reader),
  }),
});

export const FIRST_CLEAN = defineNotice({
  kind: 'first_clean',
  group: 'onboarding',
  title: msg('First clean'),
  when: msg('After the first clean, with its photos and a rating'),
  subject: msg('Your first clean is done'),
  body: msg(
    'Hi {{firstName}}, your bins at {{address}} are clean! See the photos, and tell us how we did.',
  ),
  action: msg('Rate your first clean'),
});

export const WE_MOVED = defineNotice({
  kind: 'moved_add_card',
  group: 'onboarding',
  title: msg("We've moved"),
  when: msg('When you send it to imported customers'),
  subject: msg("We've moved to a new system: please add your card"),
  body: msg(
    "Hi {{firstName}}, {{companyName}} has moved to a new system for visits and billing. Your service carries on, but your card couldn't come with us. Please add it again.",
  ),
  action: msg('Add your card'),
});
