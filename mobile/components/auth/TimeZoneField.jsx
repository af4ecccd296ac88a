import { msg } from '@curbloop/domain/language';
import { getCalendars } from 'expo-localization';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../ui';

const US_ZONES = {
  'America/New_York': msg('Eastern'),
  'America/Chicago': msg('Central'),
  'America/Denver': msg('Mountain'),
  'America/Phoenix': msg('Arizona'),
  'America/Los_Angeles': msg('Pacific'),
  'America/Anchorage': msg('Alaska'),
  'Pacific/Honolulu': msg('Hawaii'),
  'America/Puerto_Rico': msg('Puerto Rico'),
};

/** The device's zone where a US company could be in it, and else Eastern. */
export function deviceTimeZone() {
  const [{ timeZone }] = getCalendars();

  return /^(America|Pacific)\//.test(timeZone) ? timeZone : 'America/New_York';
}

const cityOf = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

export function TimeZoneField({ control }) {
  const { t } = useTranslation();
  const chosen = useWatch({ control, name: 'timeZone' });

  const options = [...new Set([...Object.keys(US_ZONES), chosen])].map(
    (value) => ({
      value,
      label: value in US_ZONES ? t(US_ZONES[value]) : cityOf(value),
    }),
  );

  return (
    <SelectField
      control={control}
      name="timeZone"
      label={t('Time zone')}
      hint={t('Service days and cutoffs follow this clock.')}
      icon="clock-outline"
      options={options}
    />
  );
}
