import { MAX_ONLINE_BINS } from '@curbloop/domain/enrollment/signup';
import { BILLING_MODES, countBins, priceFor } from '@curbloop/domain/plans';
import { useTranslation } from 'react-i18next';

import { BinsField } from '../../../components/customers/BinsField';
import { PlanChoice, StepPage } from '../../../components/sign-up';
import { Card, ChipsField, Divider, Stack } from '../../../components/ui';
import { useStepForm } from '../../../hooks/sign-up';

function problemWithBins({ draft, company, format, isPhoneOrder }, t) {
  const count = countBins(draft.bins);

  if (count === 0) return t('Add at least one bin');
  if (count <= MAX_ONLINE_BINS || isPhoneOrder) return null;

  return [
    t('For more than {{most}} bins, contact us for a price.', {
      most: MAX_ONLINE_BINS,
    }),
    company.phone ? format.phone(company.phone) : company.email,
  ].join(' ');
}

export function PlanStep({ wizard }) {
  const { t } = useTranslation();
  const { draft, plans, home, format } = wizard;
  const form = useStepForm(wizard);

  const plan = plans.find(({ id }) => id === draft.planId) ?? plans[0];
  const firstDate =
    home.firstDates.find((date) => date === draft.firstDate) ??
    home.firstDates[0];
  const problem = problemWithBins(wizard, t);

  function choose(changes) {
    wizard.change({ ...changes, reached: wizard.index });
    form.restart();
  }

  function submit() {
    if (problem) throw new Error(problem);

    wizard.advance({ planId: plan.id, firstDate });
  }

  return (
    <StepPage
      wizard={wizard}
      form={form}
      title={
        wizard.isPhoneOrder ? t('Choose their plan') : t('Choose your plan')
      }
      subtitle={home.streetLine}
      price={
        !problem && {
          amount: format.money(priceFor(plan, draft.bins)),
          when: t(BILLING_MODES[plan.billingMode].label),
        }
      }
      onSubmit={submit}
    >
      <Card>
        <BinsField
          value={draft.bins}
          error={problem}
          onChange={(bins) => choose({ bins })}
        />
        <Divider />
        <ChipsField
          label={t('First visit: {{date}}', { date: format.date(firstDate) })}
          value={firstDate}
          options={home.firstDates.map((date) => ({
            value: date,
            label: format.date(date, 'short'),
          }))}
          onChange={(date) => choose({ firstDate: date })}
        />
      </Card>

      <Stack role="radiogroup" aria-label={t('Plan')}>
        {plans.map((each) => (
          <PlanChoice
            key={each.id}
            plan={each}
            bins={draft.bins}
            format={format}
            selected={each === plan}
            onPress={() => choose({ planId: each.id })}
          />
        ))}
      </Stack>
    </StepPage>
  );
}
