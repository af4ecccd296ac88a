import { joinPath } from '@curbloop/domain/enrollment/signup';
import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { ReferralInvite } from '../../../components/sign-up';
import {
  Banner,
  Button,
  Card,
  IconDisc,
  Row,
  Screen,
  Stack,
  Text,
  Timeline,
} from '../../../components/ui';
import { saveFile } from '../../../services/device/files';
import { openPath } from '../../../stores/destination';

const leaveFor = (path) => () => openPath(path, { replace: true });

function Result({ icon, eyebrow, title, message, children }) {
  return (
    <Card gap="lg">
      <Stack align="center" gap="xs">
        <IconDisc icon={icon} size={72} solid />
      </Stack>

      <Stack gap="xs">
        <Text tone="muted" align="center">
          {eyebrow}
        </Text>
        <Text variant="title" level={2} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>

      {children}
    </Card>
  );
}

function Preparation() {
  const { t } = useTranslation();

  const items = [
    {
      title: t('Put your bins out as usual'),
      hint: t('We come on trash day, once they have been emptied.'),
    },
    {
      title: t('Leave them out and empty'),
      hint: t("You needn't be home. Unlock any gate, and keep pets in."),
    },
    {
      title: t('Roll them back in, clean'),
      hint: t('Photos of each visit are in your account.'),
    },
  ];

  return (
    <Card title={t('How to prepare')}>
      <Timeline items={items} />
    </Card>
  );
}

function CardToCome({ outcome, isPhoneOrder }) {
  const { t } = useTranslation();

  if (!isPhoneOrder) {
    return (
      <Banner
        tone="warning"
        icon="credit-card-clock-outline"
        message={t(
          'We still need your card. Your welcome email has a link to add it.',
        )}
      />
    );
  }

  return outcome.customer.email || outcome.isTexted ? (
    <Banner
      icon="credit-card-clock-outline"
      message={t('Their welcome has a link to add a card.')}
    />
  ) : (
    <Banner
      tone="warning"
      message={t(
        "With no email or texts, they can't get a link for their card. Agree on cash or a check.",
      )}
    />
  );
}

function Booked({ wizard, outcome }) {
  const { t } = useTranslation();
  const { company, format, isPhoneOrder } = wizard;
  const { customer, subscription, job } = outcome;

  const addToCalendar = () =>
    saveFile({
      name: 'bin-cleaning.ics',
      type: 'text/calendar',
      content: outcome.calendarFile,
    });

  return (
    <>
      <Result
        icon="check-bold"
        eyebrow={t('First visit')}
        title={format.dateLabel(job.date)}
        message={dotted(customer.streetLine, subscription.planName)}
      >
        {!isPhoneOrder && (
          <Button
            variant="outline"
            icon="calendar-plus"
            label={t('Add to calendar')}
            onPress={addToCalendar}
          />
        )}
      </Result>

      {outcome.needsCard && (
        <CardToCome outcome={outcome} isPhoneOrder={isPhoneOrder} />
      )}

      <Preparation />

      {!isPhoneOrder && (
        <ReferralInvite
          referral={outcome.referral}
          company={company}
          format={format}
        />
      )}
    </>
  );
}

function Footer({ wizard, outcome }) {
  const { t } = useTranslation();
  const startAgain = leaveFor(
    wizard.isPhoneOrder ? '/phone-order' : joinPath(wizard.company.slug),
  );

  if (wizard.isPhoneOrder) {
    return (
      <Row>
        <Button
          flex
          variant="outline"
          label={t('New order')}
          onPress={startAgain}
        />
        <Button
          flex
          label={t('See customer')}
          onPress={leaveFor(`/customers/${outcome.customer.id}`)}
        />
      </Row>
    );
  }

  return outcome.job ? (
    <Button label={t('Open your account')} onPress={leaveFor('/')} />
  ) : (
    <Button
      variant="outline"
      label={t('Try another address')}
      onPress={startAgain}
    />
  );
}

function titleOf({ job, customer: { name } }, isPhoneOrder, t) {
  if (!isPhoneOrder)
    return job ? t("You're booked") : t("You're on the waitlist");

  return job
    ? t('{{name}} is booked', { name })
    : t('{{name}} is on the waitlist', { name });
}

export function DoneStep({ wizard }) {
  const { t } = useTranslation();
  const { company, isPhoneOrder } = wizard;
  const { outcome } = wizard.draft;

  return (
    <Screen
      centered
      eyebrow={isPhoneOrder ? t('Phone order') : company.name}
      title={titleOf(outcome, isPhoneOrder, t)}
      onBack={null}
      footer={<Footer wizard={wizard} outcome={outcome} />}
    >
      {outcome.job ? (
        <Booked wizard={wizard} outcome={outcome} />
      ) : (
        <Result
          icon="bell-ring-outline"
          eyebrow={outcome.customer.name}
          title={outcome.customer.streetLine}
          message={
            isPhoneOrder
              ? t('Invite them from Enrollment once you can come.')
              : t("We'll send a link to book as soon as we can come.")
          }
        />
      )}
    </Screen>
  );
}
