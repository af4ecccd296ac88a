import { msg } from '@curbloop/domain/language';

import { defineNotice } from '../notifications/index.js';

const FIELD_LABELS = {
  date: msg('Date'),
  reason: msg('Reason'),
  charge: msg('Fee'),
  oldDate: msg('Old date'),
  weekday: msg('Weekday'),
  closure: msg('Closure'),
  firstDay: msg('First day'),
  lastDay: msg('Last day'),
  plan: msg('Plan'),
  oldPrice: msg('Old price'),
  newPrice: msg('New price'),
  unit: msg('Visit or month'),
  price: msg('Price'),
};

const sample = ({ t, format }) => ({
  date: format.date('2027-01-12'),
  oldDate: format.date('2027-01-11'),
  weekday: format.weekday(2),
  reason: t('Weather'),
  charge: t('There is no charge for this visit.'),
  closure: t('Winter break'),
  firstDay: format.date('2027-01-11', 'short'),
  lastDay: format.date('2027-02-28', 'short'),
  plan: t('Weekly'),
  price: format.money(2000),
  oldPrice: format.money(2000),
  newPrice: format.money(2200),
  unit: t('a visit'),
});

const visitNotice = ({ fields, ...definition }) =>
  defineNotice({
    group: 'visits',
    action: msg('See your visits'),
    fields: Object.fromEntries(
      fields.map((name) => [name, FIELD_LABELS[name]]),
    ),
    sample,
    ...definition,
  });

export const reminderNotice = visitNotice({
  kind: 'visit_reminder',
  title: msg('Day-before reminder'),
  when: msg('At 3 pm on the day before a visit'),
  subject: msg('We clean your bins on {{date}}'),
  body: msg(
    'Hi {{firstName}}, we will clean your bins at {{address}} on {{date}}. Please leave them out and empty.',
  ),
  fields: ['date'],
});

export const doneNotice = visitNotice({
  kind: 'visit_done',
  title: msg('Visit done'),
  when: msg('After every visit but the first, with its photos'),
  subject: msg('Your bins are clean'),
  body: msg(
    'Hi {{firstName}}, we cleaned your bins at {{address}} on {{date}}. They are ready to roll back in.',
  ),
  fields: ['date'],
  action: msg('See the photos'),
});

export const skippedNotice = visitNotice({
  kind: 'visit_skipped',
  title: msg('Visit skipped'),
  when: msg('When a visit is skipped'),
  subject: msg("We couldn't clean your bins"),
  body: msg(
    "Hi {{firstName}}, we couldn't clean your bins on {{date}}. Reason: {{reason}}. {{charge}}",
  ),
  fields: ['date', 'reason', 'charge'],
});

export const movedNotice = visitNotice({
  kind: 'visit_moved',
  title: msg('Visit moved'),
  when: msg('When a visit, a day or a holiday week is moved'),
  subject: msg('Your visit has moved to {{date}}'),
  body: msg(
    'Hi {{firstName}}, your bin cleaning has moved from {{oldDate}} to {{date}}. {{reason}}',
  ),
  fields: ['oldDate', 'date', 'reason'],
});

export const newWeekdayNotice = visitNotice({
  kind: 'service_day_changed',
  title: msg('New service day'),
  when: msg("When a home's cleaning day changes"),
  subject: msg('Your cleaning day is now {{weekday}}'),
  body: msg(
    'Hi {{firstName}}, your cleaning day at {{address}} is now {{weekday}}, starting on {{date}}.',
  ),
  fields: ['weekday', 'date'],
});

export const closureNotice = visitNotice({
  kind: 'closure',
  title: msg('Closed for a while'),
  when: msg('When a closure drops visits'),
  subject: msg('{{closure}}: no visits from {{firstDay}} to {{lastDay}}'),
  body: msg(
    'Hi {{firstName}}, we are closed from {{firstDay}} to {{lastDay}} ({{closure}}). Your visits carry on after that, with nothing for you to do.',
  ),
  fields: ['closure', 'firstDay', 'lastDay'],
});

export const reopenedNotice = visitNotice({
  kind: 'closure_removed',
  title: msg('Open after all'),
  when: msg('When a closure is removed'),
  subject: msg('Your visit on {{date}} is back on'),
  body: msg(
    'Hi {{firstName}}, we are open after all, so we will clean your bins on {{date}}.',
  ),
  fields: ['date'],
});

export const priceChangeNotice = visitNotice({
  kind: 'price_change',
  title: msg('Price change'),
  when: msg('When you announce a new price'),
  subject: msg('Your price changes on {{date}}'),
  body: msg(
    'Hi {{firstName}}, from {{date}} your {{plan}} plan costs {{newPrice}} {{unit}} instead of {{oldPrice}}. You can change or cancel your plan in your account at any time.',
  ),
  fields: ['date', 'plan', 'oldPrice', 'newPrice', 'unit'],
  action: msg('Open your account'),
});

export const priceKeptNotice = visitNotice({
  kind: 'price_change_withdrawn',
  title: msg('Price change called off'),
  when: msg('When you call off a price change'),
  subject: msg('Your price stays the same'),
  body: msg(
    'Hi {{firstName}}, we have called off the price change. Your {{plan}} plan stays at {{price}} {{unit}}.',
  ),
  fields: ['plan', 'price', 'unit'],
  action: msg('Open your account'),
});
