import { rescheduleInput } from '@curbloop/domain/schemas/schedule';
import { welcomeInput } from '@curbloop/domain/schemas/onboarding';
import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, TextField } from '../../components/ui';
import { useToday } from '../../hooks/data';
import { useRebook, useSendWelcome } from '../../hooks/onboarding';
import { useZodForm } from '../../hooks/ui';
import { PinSheet } from '../places/PinSheet';
import { PlacementSheet } from './PlacementSheet';

function WelcomeSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const send = useSendWelcome();
  const form = useZodForm(welcomeInput, { email: customer.email ?? '' });

  return (
    <FormSheet
      title={t('Send the welcome')}
      subtitle={customer.name}
      submitLabel={t('Send')}
      form={form}
      onSubmit={({ email }) =>
        send.mutateAsync({ customerId: customer.id, email })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('Email')}
        hint={t('A corrected address is saved to their record.')}
      />
    </FormSheet>
  );
}

function RebookSheet({ customer, visitId, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const rebook = useRebook();
  const form = useZodForm(rescheduleInput, { date: null });

  return (
    <FormSheet
      title={t('Book the first visit again')}
      subtitle={customer.name}
      submitLabel={t('Book')}
      form={form}
      onSubmit={({ date }) => rebook.mutateAsync({ id: visitId, date })}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="date"
        min={today}
        label={t('New date')}
        hint={t(
          'They are told the new date, and pay no fee for the missed one.',
        )}
      />
    </FormSheet>
  );
}

/** The items that a form fixes. */
export function FixSheets({ fixing, checklist, onClose }) {
  const { customer, visitId } = checklist;
  const sheet = { customer, onClose };

  return (
    <>
      {fixing === 'placementNote' && (
        <PlacementSheet {...sheet} subtitle={customer.name} />
      )}
      {fixing === 'welcome' && <WelcomeSheet {...sheet} />}
      {fixing === 'firstClean' && <RebookSheet {...sheet} visitId={visitId} />}
      {fixing === 'pin' && <PinSheet {...sheet} />}
    </>
  );
}
