import express from 'express';

import { renderPage } from '../console/render-page.js';

export const APPROVED_CARD = '4242424242424242';
export const DECLINED_CARD = '4000000000000002';

const BRANDS = { 3: 'Amex', 4: 'Visa', 5: 'Mastercard', 6: 'Discover' };

function readCard({ number = '', expiry } = {}) {
  const digits = String(number).replace(/[\s-]/g, '');
  const date = /^(0?[1-9]|1[0-2]) ?\/? ?(?:20)?(\d\d)$/.exec(expiry || '12/34');

  if (!/^\d{13,19}$/.test(digits)) return { error: 'Check the card number.' };
  if (!date) return { error: 'Enter the expiry date as MM / YY.' };

  return {
    card: {
      brand: BRANDS[digits[0]] ?? 'Card',
      last4: digits.slice(-4),
      expMonth: Number(date[1]),
      expYear: 2000 + Number(date[2]),
      declines: digits === DECLINED_CARD,
    },
  };
}

/** The processor's own page, which is the only place a card number goes. */
export function createCardPage({ findSetup, finishSetup }) {
  const router = express.Router();

  router.param('id', async (_req, res, next, id) => {
    res.locals.setup = await findSetup(id);

    if (res.locals.setup) return next();

    res.status(404).send(await renderPage('card', {}));
  });

  router.get('/cards/:id', async (_req, res) => {
    res.send(await renderPage('card', res.locals));
  });

  router.post('/cards/:id', express.urlencoded(), async (req, res) => {
    const { setup } = res.locals;
    const { card, error } = readCard(req.body);

    if (error) {
      const page = await renderPage('card', { ...req.body, setup, error });

      return res.status(422).send(page);
    }

    await finishSetup(req.params.id, setup, card);

    res.redirect(303, setup.returnUrl);
  });

  return router;
}
