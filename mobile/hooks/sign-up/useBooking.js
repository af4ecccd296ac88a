import { useQuery } from '@tanstack/react-query';

import { refetchResources } from '../../services/queryClient';
import { toast } from '../../stores/feedback';
import { startSession } from '../../stores/session';
import { useCardPage } from '../billing/useCardPage';
import { choicesOf, contactOf, orderOf } from './draft';

/** The form's id is its key, so an answer lost before a reload is not lost. */
async function send({ api, draft, isPhoneOrder, finish }, order) {
  const post = isPhoneOrder ? api.orderByPhone : api.enroll;

  const { signIn, customer, ...booking } = await post(
    order,
    draft.signupId,
  ).catch((error) => {
    if (error.code !== 'key_reused') throw error;

    return post(order);
  });

  if (signIn) await startSession(signIn).catch(toast.error);

  const { id, name, email, streetLine } = customer;

  finish({
    ...booking,
    customer: { id, name, email, streetLine },
    isTexted: order.smsConsent,
  });
}

export const joinWaitlist = (wizard) =>
  send(wizard, { ...contactOf(wizard.draft, wizard.home), waitlist: true });

/** The card that was given, and whether one must be before booking. */
export function useCard(
  { api, asking, draft, change, takesCards, isOnline },
  quote,
) {
  const page = useCardPage({
    async start(request) {
      const setup = await api.startCardSetup(request);

      // The browser's Back button returns without the id in the address.
      change({ cardSetupId: setup.id });

      return setup;
    },
    onReturn: () => refetchResources(['public']),
  });

  const setup = useQuery({
    ...asking('card', draft.cardSetupId),
    enabled: Boolean(draft.cardSetupId) && !page.isPending,
    retry: false,
  });

  const saved = setup.data?.card ?? quote?.cardOnFile;
  const isDown = [page, setup].some(({ error }) => error?.status === 503);

  return {
    saved,
    isDown,
    setupId: setup.data?.card === null ? null : draft.cardSetupId,
    isNeeded: takesCards && isOnline && !saved && !isDown,
    wasLeft: setup.data?.card === null && !saved,
    isBusy: page.isPending || setup.isLoading,

    enter: () =>
      page.mutateAsync().catch((error) => {
        if (error.status !== 503) throw error;
      }),
  };
}

export const useQuote = ({ asking, draft, home }) =>
  useQuery(asking('quote', choicesOf(draft, home)));

export async function book(wizard, quote, card) {
  try {
    await send(wizard, {
      ...orderOf(wizard.draft, wizard.home),
      firstDate: quote.firstDate,
      quotedCents: quote.totalCents,
      quotedTerms: quote.terms,
      acceptTerms: true,
      cardSetupId: card.setupId,
    });
  } catch (error) {
    // The price, the date or a code has changed, so the page must show that.
    if (error.isRefusal) await refetchResources(['public']);

    // That takes them back to the plans, away from this page's message.
    if (error.code === 'not_offered') toast.error(error);

    throw error;
  }
}
