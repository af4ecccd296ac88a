import { joinPath } from '@curbloop/domain/enrollment/signup';
import {
  enrollmentInput,
  publicCardSetupInput,
} from '@curbloop/domain/schemas/enrollment';

import { deliverSignIn } from '../../accounts/index.js';
import {
  confirmCardSetup,
  presentCard,
  startCardSetup,
} from '../../billing/index.js';
import { enroll } from '../enroll.js';
import { CARD_PAGES, ENROLLMENTS, PAGE_VIEWS } from '../limits.js';
import { presentEnrollment } from '../presenters.js';
import { signInCustomer } from '../returning.js';
import { askingForProof, asVisitor, visitorRoute } from './visitor-route.js';

export const bookingRoutes = [
  visitorRoute('POST /public/:slug/card-setups', {
    summary: "Open the processor's card page for someone who is signing up",
    body: publicCardSetupInput,
    limit: CARD_PAGES,
    status: 201,

    handle: (ctx, { body }) =>
      startCardSetup(ctx, {
        returnPath: body.returnPath ?? joinPath(ctx.company.slug),
      }),
  }),

  visitorRoute('GET /public/:slug/card-setups/:id', {
    summary: 'Say which card, if any, was saved on that page',
    limit: PAGE_VIEWS,

    async handle(ctx, { params }) {
      const setup = await confirmCardSetup(ctx, params.id);

      return { card: presentCard(ctx, setup?.card) };
    },
  }),

  visitorRoute('POST /public/:slug/enrollments', {
    summary: 'Sign up: book a first visit, or join the waitlist',
    body: enrollmentInput,
    limit: ENROLLMENTS,
    status: 201,

    async handle(callerCtx, request) {
      const { body, count, req } = request;
      const ctx = asVisitor(callerCtx);

      const booking = await askingForProof(ctx, request, () =>
        enroll(ctx, body, count),
      );

      return {
        ...(await presentEnrollment(
          ctx.for(ctx.company, { role: 'customer' }),
          booking,
        )),
        signIn:
          booking.job && (await signInCustomer(ctx, booking.customer, req)),
      };
    },

    deliver: (ctx, answer, exchange) => ({
      ...answer,
      signIn: answer.signIn && deliverSignIn(ctx, answer.signIn, exchange),
    }),
  }),
];
