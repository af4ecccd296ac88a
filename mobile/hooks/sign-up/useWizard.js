import { STEPS } from '@curbloop/domain/enrollment/signup';
import { useQuery } from '@tanstack/react-query';

import { signUpApi } from '../../services/api/signUp';
import { useSession } from '../../stores/session';
import { useDraft, useFormat } from '../data';
import { BLANK_DRAFT, typedAddress } from './draft';
import { useArrival } from './useArrival';
import { useSteps } from './useSteps';

function isCustomerOf(slug) {
  const { me } = useSession.getState();

  return me?.role === 'customer' && me.company.slug === slug;
}

/** A plan that was withdrawn meanwhile has to be chosen again. */
function furthestStep({ reached, planId }, plans) {
  const isWithdrawn = plans?.every(({ id }) => id !== planId);

  return isWithdrawn ? Math.min(reached, STEPS.indexOf('plan')) : reached;
}

/** The sign-up form's state. Its `mode` is `online`, `phone` or `preview`. */
export function useWizard(slug, mode) {
  const isOnline = mode === 'online';
  const isPhoneOrder = mode === 'phone';
  const isReturning = () => isOnline && isCustomerOf(slug);

  const api = signUpApi(slug, () => isPhoneOrder || isReturning());

  const [draft, setDraft] = useDraft(`sign-up ${mode} ${slug}`, BLANK_DRAFT, {
    isPublic: isOnline,
  });
  const change = (changes) => setDraft((last) => ({ ...last, ...changes }));

  /** The options of a query for one of the form's routes. */
  const asking = (route, input) => ({
    queryKey: ['public', slug, mode, route, input],
    queryFn: () => api[route](input),
    staleTime: 5000,
  });

  const page = useQuery(asking('page'));
  const plans = page.data?.plans;
  const isOpen = plans?.length !== 0;
  const steps = useSteps(
    { ...draft, reached: furthestStep(draft, plans) },
    change,
  );

  const needsHome = !['address', 'done'].includes(steps.step);
  const home = useQuery({
    ...asking('checkAddress', typedAddress(draft)),
    enabled: needsHome,
  });

  const wizard = {
    ...steps,
    ...page.data,
    home: home.data,
    waitReason: needsHome && (isOpen ? home.data?.waitReason : 'not_open'),
    format: useFormat(page.data?.company.timeZone),
    isOpen,
    isOnline,
    isPhoneOrder,
    isReturning: isReturning(),
    isPreview: mode === 'preview',
    api,
    asking,
    draft,
    change,
    startOver: () => setDraft(BLANK_DRAFT),

    /** Forgets what was typed, and keeps only what the last page shows. */
    finish: (outcome) =>
      setDraft({ ...BLANK_DRAFT, source: draft.source, outcome }),
  };

  const savedForm = useArrival(wizard);
  const awaited = [page, needsHome && home].find(
    (query) => query && !query.data,
  );

  return { ...wizard, awaited: awaited ?? savedForm };
}
