import {
  addressCheckInput,
  codeCheckInput,
  enrollmentInput,
  progressInput,
  quoteInput,
  returningInput,
} from '@curbloop/domain/schemas/enrollment';
import { suggestionQuery } from '@curbloop/domain/schemas/places';

import { deliverSignIn } from '../../accounts/index.js';
import { cardsOf, presentCard } from '../../billing/index.js';
import { Customer } from '../../customers/index.js';
import { assistWithAddress, checkAddress } from '../addresses.js';
import { recognizeCode } from '../codes.js';
import { checkDetails } from '../enroll.js';
import { keepForm } from '../leads.js';
import { CONTACT_CHECKS, PAGE_VIEWS } from '../limits.js';
import { presentPage } from '../presenters.js';
import { locateHome, quoteOrder } from '../quotes.js';
import { signInByCode } from '../returning.js';
import { recordProgress } from '../signups.js';
import { askingForProof, asVisitor, visitorRoute } from './visitor-route.js';

/** A returning customer need not give their card for this home again. */
async function cardOnFile(ctx, place) {
  const id = ctx.actor?.customerId;
  const where = { id, addressKey: place.key };

  if (!id || !(await Customer.of(ctx).count({ where }))) return null;

  const card = presentCard(ctx, (await cardsOf(ctx, [id])).get(id));

  return card?.expired ? null : card;
}

export const formRoutes = [
  visitorRoute('GET /public/:slug/enrollment', {
    summary: "Read a company's sign-up page, with the plans on offer",
    handle: presentPage,
  }),

  visitorRoute('PUT /public/:slug/signups/:id', {
    summary: 'Count a visit to a step of the sign-up form',
    body: progressInput,
    limit: PAGE_VIEWS,

    handle: (ctx, { params, body: { step, source } }) =>
      recordProgress(ctx, { signupId: params.id, source }, step),
  }),

  visitorRoute('GET /public/:slug/addresses', {
    summary: 'Complete an address, and name the town and trash days of its ZIP',
    query: suggestionQuery,
    handle: (ctx, { query }) => assistWithAddress(ctx, query),
  }),

  visitorRoute('POST /public/:slug/address-checks', {
    summary: 'Say whether a home is served, and when it could start',
    body: addressCheckInput,
    handle: (ctx, { body }) => checkAddress(ctx, body),
  }),

  visitorRoute('POST /public/:slug/code-checks', {
    summary: 'Say whether a code is a referral or a gift, and what it is worth',
    body: codeCheckInput,
    handle: (ctx, { body, count }) => recognizeCode(ctx, body, count),
  }),

  visitorRoute('POST /public/:slug/detail-checks', {
    summary: 'Check the contact details, and keep the form in case it is left',
    body: enrollmentInput,
    limit: CONTACT_CHECKS,

    async handle(callerCtx, request) {
      const { body, count } = request;
      const ctx = asVisitor(callerCtx);

      await askingForProof(ctx, request, () => checkDetails(ctx, body, count));
      await keepForm(ctx, body);
    },
  }),

  visitorRoute('POST /public/:slug/sign-ins', {
    summary: 'Sign a returning customer in with their emailed code',
    body: returningInput,
    limit: CONTACT_CHECKS,
    transaction: true,
    handle: (ctx, { body, req }) => signInByCode(ctx, body, req),
    deliver: deliverSignIn,
  }),

  visitorRoute('POST /public/:slug/quotes', {
    summary: "Give a home's price, first date and terms",
    body: quoteInput,

    async handle(ctx, { body }) {
      const { place, zone } = await locateHome(ctx, body);
      const { quote } = await quoteOrder(ctx, zone, body);

      return { ...quote, cardOnFile: await cardOnFile(ctx, place) };
    },
  }),
];
