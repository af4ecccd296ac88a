import { PLACEMENTS } from '@curbloop/domain/customers';
import { priceFor } from '@curbloop/domain/plans';
import { customerChanges } from '@curbloop/domain/schemas/customers';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BinsField, ContactFields, zoneIn } from '../../components/customers';
import {
  Banner,
  ChipsField,
  Divider,
  FormSheet,
  SwitchField,
  TagsField,
  TextField,
} from '../../components/ui';
import {
  useCustomerCheck,
  useTagNames,
  useUpdateCustomer,
} from '../../hooks/customers';
import { useFormat, useMe } from '../../hooks/data';
import { useZodForm } from '../../hooks/ui';
import { optionsOf } from '../../utils/optionsOf';

/** Saves only what was edited, so that someone else's edit meanwhile stands. */
function useCustomerForm(customer, defaults) {
  const update = useUpdateCustomer();
  const [atStart] = useState(customer);
  const form = useZodForm(customerChanges, defaults);

  const isEdited = ([field, value]) =>
    JSON.stringify(value) !== JSON.stringify(atStart[field]);

  function save(values) {
    const changes = Object.fromEntries(Object.entries(values).filter(isEdited));

    if (changes.phone) changes.smsConsent = values.smsConsent;

    return update.mutateAsync({ id: customer.id, ...changes });
  }

  return { form, control: form.control, save };
}

export function ContactSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, services } = useMe();

  const { form, control, save } = useCustomerForm(customer, {
    name: customer.name,
    address: customer.address,
    email: customer.email ?? '',
    phone: format.phone(customer.phone ?? ''),
    smsConsent: customer.smsConsent,
    language: customer.language,
    zoneId: customer.zoneId,
    taxExempt: customer.taxExempt,
  });
  const check = useCustomerCheck(useWatch({ control }), customer.id);

  const submit = ({ zoneId, ...values }) =>
    save(zoneIn(check, zoneId)?.id === zoneId ? { ...values, zoneId } : values);

  return (
    <FormSheet
      title={t('Edit customer')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <ContactFields form={form} check={check} offersTexts={services.sms} />

      {role === 'owner' && (
        <SwitchField
          control={control}
          name="taxExempt"
          label={t('Exempt from sales tax')}
        />
      )}
    </FormSheet>
  );
}

function NewPrice({ subscription, bins }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!subscription || subscription.status === 'cancelled') return null;

  const cents = priceFor(subscription, bins);

  if (cents === subscription.totalCents) return null;

  return (
    <Banner
      tone="info"
      message={t('Their price goes from {{from}} to {{to}}.', {
        from: format.price(subscription.totalCents),
        to: format.price(cents),
      })}
    />
  );
}

export function BinsSheet({ customer, onClose }) {
  const { t } = useTranslation();

  const { form, control, save } = useCustomerForm(customer, {
    bins: customer.bins,
    placement: customer.placement,
    placementNote: customer.placementNote ?? '',
    gateCode: customer.gateCode ?? '',
    hasDog: customer.hasDog,
  });
  const bins = useWatch({ control, name: 'bins' });

  return (
    <FormSheet
      title={t('Bins and access')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <BinsField control={control} name="bins" />
      <NewPrice subscription={customer.subscription} bins={bins} />
      <Divider />

      <ChipsField
        control={control}
        name="placement"
        label={t('Where the bins stand')}
        options={optionsOf(PLACEMENTS, t)}
      />
      <TextField
        multiline
        control={control}
        name="placementNote"
        label={t('Note for the driver')}
      />
      <TextField
        control={control}
        name="gateCode"
        autoComplete="off"
        label={t('Gate code')}
        hint={t('Only the office and their driver see it.')}
      />
      <SwitchField
        control={control}
        name="hasDog"
        label={t('Dog in the yard')}
      />
    </FormSheet>
  );
}

export function NotesSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const known = useTagNames();
  const { notes, tags } = customer;
  const { form, control, save } = useCustomerForm(customer, { notes, tags });

  return (
    <FormSheet
      title={t('Notes and tags')}
      subtitle={t('Only the office sees these.')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField multiline control={control} name="notes" label={t('Notes')} />
      <TagsField
        control={control}
        name="tags"
        label={t('Tags')}
        suggestions={known}
      />
    </FormSheet>
  );
}
