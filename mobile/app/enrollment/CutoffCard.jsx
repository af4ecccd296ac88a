import { instantAt } from '@curbloop/domain/dates';
import { useTranslation } from 'react-i18next';

import { Card, Grid, SelectField, SwitchField } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useChangeEnrollment } from '../../hooks/enrollment';

const USUAL_CUTOFF = { days: 1, hour: 18 };

/** A day on which no clocks change, so that it has each hour once. */
const PLAIN_DAY = '2025-01-15';

const upTo = (length) => [...Array(length).keys()];

export function CutoffCard({ cutoff: saved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMe().company;
  const change = useChangeEnrollment();

  // A second change builds on the first, even while that is being saved.
  const cutoff = change.isPending ? change.variables.cutoff : saved;

  const adjust = (changes) =>
    change.mutate({ cutoff: { ...cutoff, ...changes } });

  return (
    <Card>
      <SwitchField
        icon="clock-outline"
        tone="warning"
        label={t('Sign-up cutoff')}
        hint={
          cutoff
            ? t('After it, people are offered the next service day.')
            : t('With none, a day can be booked until the midnight before.')
        }
        value={Boolean(cutoff)}
        onChange={(isOn) =>
          change.mutate({ cutoff: isOn ? USUAL_CUTOFF : null })
        }
      />

      {cutoff && (
        <Grid maxColumns={2}>
          <SelectField
            label={t('Day')}
            value={cutoff.days}
            onChange={(days) => adjust({ days })}
            options={upTo(7).map((index) => ({
              value: index + 1,
              label: t('{{count}} days before', {
                count: index + 1,
                defaultValue_one: '{{count}} day before',
              }),
            }))}
          />
          <SelectField
            label={t('Time')}
            value={cutoff.hour}
            onChange={(hour) => adjust({ hour })}
            options={upTo(24).map((hour) => ({
              value: hour,
              label: format.time(instantAt(PLAIN_DAY, `${hour}:00`, timeZone)),
            }))}
          />
        </Grid>
      )}
    </Card>
  );
}
