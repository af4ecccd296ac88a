import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { msg } from '@curbloop/domain/language';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { LANGUAGE_OPTIONS } from '../../localization';
import { Banner, CheckboxField, Chip, ChipsField, Row, TextField } from '../ui';
import { OutsideZonesBanner } from './OutsideZonesBanner';

const LIKENESSES = {
  address: msg('{{name}} has the same address'),
  email: msg('{{name}} has the same email'),
  phone: msg('{{name}} has the same phone'),
};

function AddressFields({ form, check }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const { zones = [], suggestions = [], postcode } = check ?? {};

  const dayOf = (zone) =>
    `${format.weekdayLabel(zone.serviceWeekday)} · ${zone.name}`;
  const zoneId = useWatch({ control, name: 'zoneId' });

  const fill = (address) =>
    form.setValue('address', address, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <TextField
        control={control}
        name="address"
        kind="street"
        autoComplete="off"
        label={t('Address')}
        hint={zones.length === 1 ? dayOf(zones[0]) : t('Street and ZIP code')}
      />

      {suggestions.length > 0 && (
        <Row wrap gap="sm" style={{ rowGap: 0 }}>
          {suggestions.map(({ address }) => (
            <Chip
              key={address}
              icon="map-marker-outline"
              label={address}
              onPress={() => fill(address)}
            />
          ))}
        </Row>
      )}

      {zones.length > 1 && (
        <ChipsField
          label={t('Trash day')}
          options={zones.map((zone) => ({
            value: zone.id,
            label: dayOf(zone),
          }))}
          value={zoneIn(check, zoneId).id}
          onChange={(id) => form.setValue('zoneId', id, { shouldDirty: true })}
        />
      )}

      {Boolean(postcode) && zones.length === 0 && (
        <OutsideZonesBanner postcode={postcode} />
      )}
    </>
  );
}

/** The chosen zone if it serves the typed address, or else the first that does. */
export const zoneIn = (check, zoneId) =>
  check?.zones.find(({ id }) => id === zoneId) ?? check?.zones[0];

/** Who and where a customer is. `check` is what the server makes of it so far. */
export function ContactFields({ form, check, offersTexts, onOpenDuplicate }) {
  const { t } = useTranslation();
  const { control } = form;
  const phone = useWatch({ control, name: 'phone' });

  return (
    <>
      <TextField
        control={control}
        name="name"
        kind="name"
        autoComplete="off"
        label={t('Name')}
      />

      <AddressFields form={form} check={check} />

      <TextField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('Email')}
        placeholder={t('Optional')}
      />

      <TextField
        control={control}
        name="phone"
        kind="phone"
        autoComplete="off"
        label={t('Mobile phone')}
        placeholder={t('Optional')}
        // Consent is given for one number.
        onChange={() => form.setValue('smsConsent', false)}
      />

      {offersTexts && Boolean(phone) && (
        <CheckboxField
          control={control}
          name="smsConsent"
          label={t('They agreed to get texts at this number')}
        />
      )}

      <ChipsField
        control={control}
        name="language"
        label={t("Customer's language")}
        options={LANGUAGE_OPTIONS}
      />

      {check?.duplicates.map(({ id, name, streetLine, status, likeness }) => (
        <Banner
          key={id}
          tone="warning"
          icon="account-multiple-outline"
          title={t(LIKENESSES[likeness], { name })}
          message={`${streetLine} · ${t(CUSTOMER_STATUSES[status].label)}`}
          action={
            onOpenDuplicate && {
              label: t('Open'),
              onPress: () => onOpenDuplicate(id),
            }
          }
        />
      ))}
    </>
  );
}
