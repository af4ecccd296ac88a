import { MAX_SOURCE_LENGTH } from '@curbloop/domain/enrollment/signup';
import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { newId } from '../../utils/newId';
import { BLANK_DRAFT } from './draft';

const COUNTED_STEPS = ['address', 'plan', 'details'];

function readLink({ plan, ref, gift, source }) {
  const from = source ?? (ref && 'referral') ?? (gift && 'gift-card');

  return {
    ...(plan && { planId: plan }),
    ...(ref && { referralCode: ref }),
    ...(gift && { giftCode: gift }),
    ...(from && {
      source: [...String(from)].slice(0, MAX_SOURCE_LENGTH).join(''),
    }),
  };
}

/** A link is taken up once, so that coming Back to it undoes no later choice. */
function useLink({ draft, change, step }, isFocused) {
  const link = JSON.stringify(readLink(useRoute().params ?? {}));
  const isNew = isFocused && step === 'address' && link !== draft.link;

  const takeUp = useEffectEvent(() =>
    change({ ...JSON.parse(link), link, signupId: draft.signupId ?? newId() }),
  );

  useEffect(() => {
    if (isNew) takeUp();
  }, [isNew]);
}

function useFunnelCount(
  { draft, step, home, company, isOnline, api },
  isShown,
) {
  const { signupId, source } = draft;
  const isOnCourse = step === 'address' || home?.waitReason === null;
  const counts = Boolean(
    isShown &&
    isOnline &&
    company &&
    signupId &&
    isOnCourse &&
    COUNTED_STEPS.includes(step),
  );

  // A visit that goes uncounted is nothing to trouble the visitor with.
  const count = useEffectEvent(() =>
    api.countVisit(signupId, { step, source }).catch(() => {}),
  );

  useEffect(() => {
    if (counts) count();
  }, [counts, step, source]);
}

/**
 * Takes up what the link carries, and counts the visit. While an emailed link's
 * answers are being fetched, it gives their query.
 */
export function useArrival(wizard) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isResuming = Boolean(useRoute().params?.resume) && wizard.isReturning;

  const savedForm = useQuery({
    queryKey: ['enrollment', 'saved-form'],
    queryFn: wizard.api.savedForm,
    enabled: isResuming,
    gcTime: 0,
  });

  const resume = useEffectEvent((answers) => {
    wizard.change({ ...BLANK_DRAFT, ...answers });
    navigation.setParams({ resume: undefined });
  });

  useEffect(() => {
    if (isResuming && savedForm.data) resume(savedForm.data);
  }, [isResuming, savedForm.data]);

  useLink(wizard, isFocused && !isResuming);
  useFunnelCount(wizard, isFocused && !isResuming);

  return isResuming ? savedForm : undefined;
}
