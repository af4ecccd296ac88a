import { audienceOf, TRIGGERS } from '@curbloop/domain/campaigns/drips';
import { CUSTOMER_STATUSES } from '@curbloop/domain/customers';
import { dripSetup } from '@curbloop/domain/schemas/campaigns';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, SelectField, TextField } from '../../../components/ui';
import { useFormField, useZodForm } from '../../../hooks/ui';
import { optionsOf } from '../../../utils/optionsOf';
import { AudienceFields, filterFor } from '../AudienceFields';
import { AudienceCount } from './AudienceCount';

const BLANK = { name: '', trigger: 'enrolled', audienceFilter: {} };

function SetupFields({ control, isRunning }) {
  const { t } = useTranslation();
  const trigger = useWatch({ control, name: 'trigger' });
  const filter = useFormField(control, 'audienceFilter');
  const drip = { trigger, audienceFilter: filter.value };

  function followTrigger(chosen) {
    const { status } = TRIGGERS[chosen];

    filter.onChange({
      ...filterFor(status, filter.value),
      status: status ? undefined : 'active',
    });
  }

  return (
    <>
      <SelectField
        control={control}
        name="trigger"
        label={t('Starts')}
        hint={
          isRunning ? t('Stop the campaign to change what starts it') : null
        }
        options={optionsOf(TRIGGERS, t)}
        disabled={isRunning}
        onChange={followTrigger}
      />

      {trigger === 'manual' && (
        <SelectField
          label={t('Status')}
          options={[
            { value: undefined, label: t('Any') },
            ...optionsOf(CUSTOMER_STATUSES, t),
          ]}
          value={filter.value.status}
          onChange={(status) =>
            filter.onChange({ ...filterFor(status, filter.value), status })
          }
        />
      )}

      <AudienceFields
        status={audienceOf(drip).status}
        filter={filter.value}
        onChange={filter.onChange}
      />
      <AudienceCount drip={drip} />
    </>
  );
}

/** A drip's name, trigger and audience. With no `campaign` it is a new one. */
export function SetupSheet({ campaign, ...sheet }) {
  const { t } = useTranslation();
  const { name, trigger, audienceFilter, status } = campaign ?? BLANK;
  const form = useZodForm(dripSetup, { name, trigger, audienceFilter });

  return (
    <FormSheet
      {...sheet}
      form={form}
      title={campaign ? t('Who gets it') : t('New drip')}
      submitLabel={campaign ? t('Save') : t('Continue')}
    >
      {!campaign && (
        <TextField
          control={form.control}
          name="name"
          label={t('Name')}
          hint={t("Customers don't see it.")}
        />
      )}
      <SetupFields control={form.control} isRunning={status === 'active'} />
    </FormSheet>
  );
}
