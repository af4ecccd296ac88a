import { isOpen } from '@curbloop/domain/schedule/jobs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitRow } from '../../components/schedule';
import {
  Banner,
  Button,
  Card,
  ChoiceCard,
  DateField,
  EmptyState,
  QueryState,
  Screen,
  Section,
} from '../../components/ui';
import { useFormat, useMe, useToday } from '../../hooks/data';
import {
  useRescheduleJob,
  useRescheduleOptions,
  useSkipOwnVisit,
} from '../../hooks/schedule';
import { useLinks } from '../../hooks/ui';

function TooLate() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callPhone } = useLinks();
  const { phone } = useMe().company;

  return (
    <Card>
      <EmptyState
        compact
        icon="clock-alert-outline"
        tone="warning"
        title={t('Too late to move this visit')}
        message={t(
          'Changes close at 6 pm the day before. Send us a message and we will help.',
        )}
        action={{
          label: t('Message us'),
          icon: 'message-outline',
          onPress: () => navigation.navigate('Messages'),
        }}
      >
        {Boolean(phone) && (
          <Button
            variant="quiet"
            size="small"
            icon="phone-outline"
            label={t('Call us')}
            onPress={() => callPhone(phone)}
          />
        )}
      </EmptyState>
    </Card>
  );
}

function DayChoices({ options, value, onChange, takesAnyDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (
    <Section title={t('Move it to')}>
      {options.dates.map((date) => (
        <ChoiceCard
          key={date}
          title={format.dateLabel(date)}
          hint={options.bookedDates.includes(date) && t('Already has a visit')}
          selected={date === value}
          onPress={() => onChange(date)}
        />
      ))}

      {takesAnyDate && (
        <DateField
          label={t('Or any other day')}
          min={today}
          value={value}
          onChange={onChange}
        />
      )}
    </Section>
  );
}

/** The Reschedule screen, once it is known which visit is to move. */
export function MoveVisit({ job, picker, onMoved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCustomer = useMe().role === 'customer';
  const options = useRescheduleOptions(job.id);
  const move = useRescheduleJob();
  const skip = useSkipOwnVisit(job);
  const [choice, setChoice] = useState({});

  // A choice lapses when the visit moves, or another one is picked.
  const visitKey = `${job.id} ${job.date}`;
  const date = choice[visitKey] ?? null;
  const isTooLate = isCustomer && options.data?.isPastCutoff;

  const send = () =>
    move.mutate(
      { id: job.id, date },
      { onSuccess: onMoved, onSettled: () => options.refetch() },
    );

  const footer = date && date !== job.date && !isTooLate && isOpen(job) && (
    <>
      {options.data.bookedDates.includes(date) && (
        <Banner
          tone="warning"
          message={t('{{date}} already has a visit, so the two become one.', {
            date: format.date(date, 'short'),
          })}
        />
      )}

      <Button
        label={t('Move to {{date}}', { date: format.date(date, 'medium') })}
        loading={move.isPending}
        onPress={send}
      />
    </>
  );

  function renderChoices(data) {
    if (!isOpen(job))
      return (
        <Banner
          tone="warning"
          message={t('This visit is no longer scheduled')}
        />
      );
    if (isTooLate) return <TooLate />;

    return (
      <>
        <DayChoices
          options={data}
          value={date}
          onChange={(day) => setChoice({ [visitKey]: day })}
          takesAnyDate={!isCustomer}
        />

        {isCustomer && <Button variant="quiet" {...skip} />}
      </>
    );
  }

  return (
    <Screen
      title={t('Reschedule')}
      subtitle={job.customer?.name ?? t('Later visits keep their dates')}
      footer={footer}
    >
      <VisitRow card job={job} action={picker} />

      <QueryState query={options}>{renderChoices}</QueryState>
    </Screen>
  );
}
