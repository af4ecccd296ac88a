import { readPostcodeList } from '@curbloop/domain/postcode-list';
import { zoneForm } from '@curbloop/domain/schemas/catalog';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import {
  Banner,
  FormSheet,
  NumberField,
  Pill,
  Row,
  SelectField,
  Text,
  TextField,
} from '../ui';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MOST_PILLS = 40;

/** How the typed text was understood. */
function ReadPostcodes({ postcodes, unreadable }) {
  const { t } = useTranslation();
  const hidden = postcodes.length - MOST_PILLS;

  if (postcodes.length + unreadable.length === 0) return null;

  return (
    <Row wrap gap="xs">
      {postcodes.slice(0, MOST_PILLS).map((postcode) => (
        <Pill key={postcode} tone="brand" label={postcode} />
      ))}

      {hidden > 0 && (
        <Text tone="muted">{t('and {{number}} more', { number: hidden })}</Text>
      )}

      {[...new Set(unreadable)].slice(0, MOST_PILLS).map((typed) => (
        <Pill
          key={typed}
          tone="warning"
          icon="help-circle-outline"
          label={typed}
        />
      ))}
    </Row>
  );
}

function Consequences({ zone, others, customerCount, postcodes, weekday }) {
  const { t } = useTranslation();
  const format = useFormat();

  const sharers = others.filter((other) =>
    other.postcodes.some((zip) => postcodes.includes(zip)),
  );
  const isInUse = customerCount > 0;
  const dropsSome = zone.postcodes?.some((zip) => !postcodes.includes(zip));

  return (
    <>
      {sharers.length > 0 && (
        <Banner
          tone="info"
          message={t(
            'Shares a ZIP code with {{zones}}. New customers there choose their day.',
            {
              zones: sharers.map(({ name }) => name).join(', '),
            },
          )}
        />
      )}

      {isInUse && dropsSome && (
        <Banner
          tone="warning"
          message={t(
            'Customers in a ZIP code that you remove move to another zone that has it. Until one does, they keep their visits here.',
          )}
        />
      )}

      {isInUse && weekday !== zone.serviceWeekday && (
        <Banner
          tone="warning"
          message={t(
            'Upcoming visits of {{count}} customers will move to {{day}}.',
            {
              count: customerCount,
              day: format.weekday(weekday),
              defaultValue_one:
                'Upcoming visits of {{count}} customer will move to {{day}}.',
            },
          )}
        />
      )}
    </>
  );
}

export function ZoneSheet({ zone, others, members, customerCount, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();

  const form = useZodForm(zoneForm, {
    name: zone.name ?? '',
    postcodes: zone.postcodes?.join(', ') ?? '',
    serviceWeekday: zone.serviceWeekday ?? null,
    dailyCapacity: zone.dailyCapacity ?? null,
    usualDriverId: zone.usualDriverId ?? null,
  });
  const { control } = form;

  const [typed, weekday] = useWatch({
    control,
    name: ['postcodes', 'serviceWeekday'],
  });
  const read = readPostcodeList(typed);

  return (
    <FormSheet
      {...sheet}
      title={zone.id ? t('Edit zone') : t('New zone')}
      form={form}
      submitLabel={t('Save zone')}
    >
      <TextField
        control={control}
        name="name"
        label={t('Zone name')}
        autoComplete="off"
      />

      <SelectField
        control={control}
        name="serviceWeekday"
        label={t('Service day')}
        hint={t('Usually their trash day, when the bins are empty.')}
        options={WEEKDAYS.map((value) => ({
          value,
          label: format.weekdayLabel(value),
        }))}
      />

      <TextField
        multiline
        control={control}
        name="postcodes"
        label={t('ZIP codes')}
        hint={t('Type or paste a list. A range like 30301-30309 works too.')}
      />

      <ReadPostcodes {...read} />

      <Consequences
        zone={zone}
        others={others}
        customerCount={customerCount}
        postcodes={read.postcodes}
        weekday={weekday}
      />

      <SelectField
        control={control}
        name="usualDriverId"
        label={t('Usual driver')}
        hint={t('Auto-assign gives them this zone first.')}
        options={[
          { value: null, label: t('Anyone') },
          ...members.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />

      <NumberField
        control={control}
        name="dailyCapacity"
        label={t('Most stops a day')}
        placeholder={t('No limit')}
        hint={t('A full day is not offered to new sign-ups.')}
      />
    </FormSheet>
  );
}
