import { addDays, daysBetween } from '@curbloop/domain/dates';
import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/data';
import { useVisitWords } from '../schedule';
import { Button, Card, Grid, Pill, Row, Stack, Text } from '../ui';
import { StopsAhead } from './StopsAhead';

function countdown(days, t) {
  if (days <= 0) return t('Today');

  return days === 1 ? t('Tomorrow') : t('In {{days}} days', { days });
}

function progress({ status }, stopsAhead, t) {
  if (status === 'in_progress') return t("We're cleaning your bins now");
  if (stopsAhead === 0) return t("You're the next stop");

  return t('{{count}} stops ahead of yours', {
    count: stopsAhead,
    defaultValue_one: '{{count}} stop ahead of yours',
  });
}

/** `onReschedule` is left out once the cutoff has passed. */
export function NextVisitCard({ visit, stopsAhead, onReschedule, onMessage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = daysBetween(useToday(), visit.date);
  const { day, summary } = useVisitWords(visit);

  const isOnRoute = stopsAhead !== null;

  return (
    <Card>
      <Stack gap="xs">
        <Row justify="between">
          <Text variant="label" tone="muted" level={2}>
            {t('Next visit')}
          </Text>
          <Pill label={countdown(days, t)} tone={days > 0 ? 'info' : 'brand'} />
        </Row>

        <Text variant="title" aria-live="polite">
          {isOnRoute ? progress(visit, stopsAhead, t) : day}
        </Text>
        <Text tone="muted">{summary}</Text>
      </Stack>

      {isOnRoute && <StopsAhead count={stopsAhead} />}

      <Text>
        {onReschedule
          ? t(
              'Leave your bins out once they are emptied. You can move or skip this visit until 6 pm on {{date}}.',
              { date: format.date(addDays(visit.date, -1), 'medium') },
            )
          : t(
              'Leave your bins out once they are emptied. If something has come up, send us a message.',
            )}
      </Text>

      <Grid minWidth={140} maxColumns={onReschedule ? 2 : 1} gap="sm">
        <Button variant="outline" label={t('Message us')} onPress={onMessage} />
        {onReschedule && (
          <Button label={t('Reschedule')} onPress={onReschedule} />
        )}
      </Grid>
    </Card>
  );
}
