import { joinPath } from '@curbloop/domain/enrollment/signup';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, QueryState } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useHome } from '../../hooks/portal';
import { useResumeAction } from '../../hooks/schedule';
import { useDisclosure } from '../../hooks/ui';
import { openPath } from '../../stores/destination';
import { ChoosePlanSheet } from '../schedule/sheets/ChoosePlanSheet';

/** Why nothing is booked, and the one thing that would change it. */
function useReason({ customer, subscription, isPastDue }, choosePlan) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { company } = useMe();
  const resume = useResumeAction(customer.id);

  const toWallet = {
    label: t('Open your wallet'),
    onPress: () => navigation.navigate('Wallet'),
  };

  if (subscription?.pauseCause === 'payment') {
    return {
      icon: 'pause-circle-outline',
      tone: 'error',
      title: t('Your visits are on hold'),
      message: t('Pay what is owed, and your visits start again by themselves'),
      button: toWallet,
    };
  }

  if (subscription?.status === 'cancelled' && isPastDue) {
    return {
      icon: 'calendar-remove-outline',
      tone: 'muted',
      title: t('Your plan has ended'),
      message: t('Pay what is owed in your Wallet, then start again'),
      button: toWallet,
    };
  }

  if (subscription?.status === 'paused') {
    const { pausedUntil } = subscription;

    return {
      icon: 'pause-circle-outline',
      tone: 'warning',
      title: t('Your plan is paused'),
      message: pausedUntil
        ? t('Paused until {{date}}', { date: format.date(pausedUntil) })
        : t('Pick it up again whenever you like.'),
      button: resume,
    };
  }

  if (!customer.zoneId) {
    const { status, postcode } = customer;

    return {
      icon: 'map-clock-outline',
      tone: 'info',
      title:
        status === 'waitlist'
          ? t("You're on the waitlist")
          : t('Outside the service area'),
      message: t('You can start a plan here once we serve ZIP {{postcode}}.', {
        postcode,
      }),
      button: {
        label: t('Change address'),
        variant: 'outline',
        onPress: () => navigation.navigate('Account', { edit: 'address' }),
      },
    };
  }

  // A first plan goes through sign-up, for its terms and its card.
  const signUp = () => openPath(`${joinPath(company.slug)}?resume=1`);

  const hasEnded =
    subscription?.status === 'cancelled' &&
    subscription.frequency !== 'one_time';

  return {
    icon: 'calendar-plus',
    title: hasEnded ? t('Your plan has ended') : t('No visits booked'),
    message: t('Choose a plan and a first day, and you are booked.'),
    button: {
      label: hasEnded ? t('Start again') : t('Book a clean'),
      onPress: subscription ? choosePlan : signUp,
    },
  };
}

function Reason({ home }) {
  const sheet = useDisclosure();
  const { button, ...reason } = useReason(home, sheet.open);

  return (
    <Card>
      <EmptyState compact {...reason}>
        <Button {...button} />
      </EmptyState>

      {sheet.visible && (
        <ChoosePlanSheet customer={home.customer} onClose={sheet.close} />
      )}
    </Card>
  );
}

/** What every screen of a customer with nothing booked shows. */
export function NoVisitCard() {
  return (
    <QueryState query={useHome()} compact>
      {(home) => <Reason home={home} />}
    </QueryState>
  );
}
