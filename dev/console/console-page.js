import { addDays, dateIn, instantAt } from '@curbloop/domain/dates';
import { createFormat } from '@curbloop/domain/format';

import { DEMO } from '../demo/logins.js';
import { renderPage } from './render-page.js';

const HOUR_MS = 3_600_000;
const ROWS = 100;

const format = createFormat('en', DEMO.timeZone);

const newest = (items) => items.slice(-ROWS).reverse();

function jumpsFrom(now) {
  const today = dateIn(now, DEMO.timeZone);
  const at = (days, time) =>
    instantAt(addDays(today, days), time, DEMO.timeZone);

  return Object.entries({
    'In an hour': new Date(now.getTime() + HOUR_MS),
    '7 pm today': at(0, '19:00'),
    '8 am tomorrow': at(1, '08:00'),
    'In a week': at(7, '08:00'),
    'Real time': new Date(),
  }).map(([label, to]) => ({ label, to: to.toISOString() }));
}

export async function renderConsole({ clock, store, services }) {
  const { payments, mail, texts } = services;
  const now = clock.now();

  return renderPage('console', {
    ...DEMO,
    companyId: (await store.get('state', 'demo'))?.companyId,
    now: format.dateTime(now, 'long'),
    jumps: jumpsFrom(now),
    services: Object.entries(services).map(([name, { isDown }]) => ({
      name,
      isDown,
    })),
    emails: newest(mail.emails).map((email) => ({
      ...email,
      link: /https?:\/\/\S+/.exec(email.text)?.[0],
    })),
    texts: newest(texts.texts),
    charges: newest(await payments.movements()).map((movement) => ({
      ...movement,
      amount: format.money(movement.cents),
    })),
  });
}
