import { toDollars } from '@curbloop/domain/money';
import { BILLING_MODES, FREQUENCIES } from '@curbloop/domain/plans';
import { isSpent } from '@curbloop/domain/schedule/subscriptions';
import { subscriptionInput } from '@curbloop/domain/schemas/schedule';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../../components/money';
import {
  Banner,
  ChipsField,
  ChoiceCard,
  EmptyState,
  Field,
  FormSheet,
  QueryState,
  Sheet,
  Stack,
} from '../../../components/ui';
import { useFormat, useMe } from '../../../hooks/data';
import { useChoosePlan, usePlanOptions } from '../../../hooks/schedule';
import { useFormField, useZodForm } from '../../../hooks/ui';

/** The plan that they are on comes first, on the terms that they agreed. */
function choicesOf({ subscription, plans }) {
  if (!subscription || isSpent(subscription)) return plans;

  const { planId, planName } = subscription;

  return [
    { ...subscription, id: planId, name: planName, isCurrent: true },
    ...plans.filter(({ id }) => id !== planId),
  ];
}

function describePlan({ name, frequency, billingMode, isCurrent }, t) {
  if (isCurrent) return t('Current plan');

  const howOften = t(FREQUENCIES[frequency].label);

  return howOften === name ? t(BILLING_MODES[billingMode].label) : howOften;
}

function Outcome({ plan, cents }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Banner
      tone="success"
      icon="calendar-check"
      title={t('New price: {{price}} {{unit}}', {
        price: format.money(cents),
        unit: t(BILLING_MODES[plan.billingMode].unit),
      })}
      message={
        plan.nextVisit
          ? t('Before any tax, starting with the visit on {{date}}.', {
              date: format.date(plan.nextVisit),
            })
          : t('Before any tax.')
      }
    />
  );
}

function PlanForm({ customer, options, onRefused, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwner = useMe().role === 'owner';
  const choose = useChoosePlan();

  const { subscription, firstDates } = options;
  const choices = choicesOf(options);
  const current = choices.find(({ isCurrent }) => isCurrent);
  const ownCents = current?.hasOwnPrice ? current.totalCents : null;

  const form = useZodForm(subscriptionInput, {
    planId: current?.id ?? null,
    firstDate: subscription ? null : firstDates[0],
    priceCents: ownCents,
  });
  const planId = useFormField(form.control, 'planId');
  const typedCents = useWatch({ control: form.control, name: 'priceCents' });
  const chosen = choices.find(({ id }) => id === planId.value);
  const isUnchanged = chosen?.isCurrent && typedCents === ownCents;

  function pick({ id, isCurrent }) {
    planId.onChange(id);
    form.setValue('priceCents', isCurrent ? ownCents : null);
  }

  async function save({ priceCents, ...input }) {
    if (isUnchanged) return;

    await choose.mutateAsync(
      {
        customerId: customer.id,
        ...input,
        ...(isOwner ? { priceCents } : { quotedCents: chosen.totalCents }),
      },
      { onError: onRefused },
    );
  }

  const listCents = options.plans.find(
    ({ id }) => id === planId.value,
  )?.totalCents;
  const newCents = typedCents ?? listCents;

  return (
    <FormSheet
      form={form}
      submitLabel={subscription ? t('Change plan') : t('Start plan')}
      onSubmit={save}
      {...sheet}
    >
      <Field error={planId.error}>
        <Stack gap="sm">
          {choices.map((plan) => (
            <ChoiceCard
              key={plan.id}
              title={plan.name}
              hint={describePlan(plan, t)}
              value={format.price(plan.totalCents)}
              valueHint={t(BILLING_MODES[plan.billingMode].unit)}
              selected={plan === chosen}
              onPress={() => pick(plan)}
            />
          ))}
        </Stack>
      </Field>

      {!subscription && (
        <ChipsField
          control={form.control}
          name="firstDate"
          label={t('First visit')}
          options={firstDates.map((value) => ({
            value,
            label: format.dateLabel(value, 'medium'),
          }))}
        />
      )}

      {isOwner && (
        <MoneyField
          control={form.control}
          name="priceCents"
          placeholder={listCents ? toDollars(listCents) : ''}
          label={t('Their own price (optional)')}
          hint={t(
            "For all of this home's bins. Leave blank for the plan's price.",
          )}
        />
      )}

      {subscription && chosen && !isUnchanged && newCents >= 0 && (
        <Outcome plan={chosen} cents={newCents} />
      )}
    </FormSheet>
  );
}

/** Starts a customer's plan or changes it, showing the new price first. */
export function ChoosePlanSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const query = usePlanOptions(customer.id);
  const { subscription, firstDates, plans } = query.data ?? {};
  const sheet = { title: t('Choose a plan'), onClose };

  if (subscription || (firstDates?.length > 0 && plans.length > 0)) {
    return (
      <PlanForm
        customer={customer}
        options={query.data}
        onRefused={() => query.refetch()}
        {...sheet}
      />
    );
  }

  return (
    <Sheet {...sheet}>
      <QueryState query={query} compact>
        {() =>
          plans.length === 0 ? (
            <EmptyState
              compact
              icon="tag-outline"
              title={t('No plans are on offer yet')}
            />
          ) : (
            <EmptyState
              compact
              icon="map-marker-off-outline"
              title={t('Outside the service area')}
              message={t('A plan can start once a zone covers this ZIP code.')}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
