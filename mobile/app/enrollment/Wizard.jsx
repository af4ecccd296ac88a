import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ErrorState, Screen, Skeleton } from '../../components/ui';
import { useWizard } from '../../hooks/sign-up';
import { AddressStep } from './steps/AddressStep';
import { DetailsStep } from './steps/DetailsStep';
import { DoneStep } from './steps/DoneStep';
import { PlanStep } from './steps/PlanStep';
import { ReviewStep } from './steps/ReviewStep';
import { WaitlistStep } from './steps/WaitlistStep';
import { UnknownCompany } from './UnknownCompany';

const PAGES = {
  address: AddressStep,
  plan: PlanStep,
  details: DetailsStep,
  review: ReviewStep,
  done: DoneStep,
};

function Waiting({ query }) {
  if (query.error?.status === 404) return <UnknownCompany />;

  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}

export function Wizard({ slug, mode }) {
  const { t } = useTranslation();
  const wizard = useWizard(slug, mode);
  const isFocused = useIsFocused();

  // A browser would autofill the fields of the steps that lie under this one.
  if (!isFocused && Platform.OS === 'web') return null;

  if (wizard.awaited) {
    return (
      <Screen
        centered
        eyebrow={wizard.company?.name}
        title={
          wizard.isPhoneOrder ? t('Phone order') : t('Sign up for bin cleaning')
        }
        onBack={wizard.index > 0 ? () => wizard.backTo(0) : undefined}
      >
        <Waiting query={wizard.awaited} />
      </Screen>
    );
  }

  const Page = wizard.waitReason ? WaitlistStep : PAGES[wizard.step];

  return <Page key={wizard.draft.signupId} wizard={wizard} />;
}

export function Join({ route }) {
  return <Wizard slug={route.params.slug.toLowerCase()} mode="online" />;
}
