import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Bill,
  CardOutcome,
  CodeNotes,
  EmailProofSheet,
  OrderSummary,
  PaymentNote,
  StepPage,
} from '../../../components/sign-up';
import {
  Banner,
  Card,
  CheckboxField,
  QueryState,
  Text,
} from '../../../components/ui';
import {
  book,
  useCard,
  useCodes,
  useEmailProof,
  useQuote,
  useStepForm,
} from '../../../hooks/sign-up';
import { useFormField } from '../../../hooks/ui';
import { endOfPreview } from './endOfPreview';

/** The tick belongs to one wording, so a new price or date clears it. */
function Terms({ wizard, form, terms }) {
  const { t } = useTranslation();
  const agreed = useFormField(form.control, 'agreedTerms');

  return (
    <Card>
      <Text tone="muted">{terms}</Text>
      <CheckboxField
        {...agreed}
        label={
          wizard.isPhoneOrder
            ? t('I read these terms to the customer, and they agree')
            : t('I agree to these terms')
        }
        value={agreed.value === terms}
        onChange={(isTicked) => agreed.onChange(isTicked ? terms : null)}
      />
    </Card>
  );
}

function firstCharge({ quote, plan, codes }, { t, format }) {
  const gift = codes.find(
    ({ field, problem }) => field === 'giftCode' && !problem,
  );
  const giftCents = Math.min(gift?.cents ?? 0, quote.totalCents);
  const date = format.date(quote.firstDate, 'short');

  return {
    giftCents,
    amount: format.money(quote.totalCents - giftCents),
    when:
      plan.billingMode === 'monthly'
        ? t('On {{date}}', { date })
        : t('After the {{date}} visit', { date }),
  };
}

export function ReviewStep({ wizard }) {
  const { t } = useTranslation();
  const { draft, format, isPreview } = wizard;
  const form = useStepForm(wizard);
  const scroller = useRef(null);
  const quoting = useQuote(wizard);
  const quote = quoting.data;
  const card = useCard(wizard, quote);
  const codes = useCodes(wizard);
  const proof = useEmailProof(wizard, form);

  const plan = wizard.plans.find(({ id }) => id === draft.planId);
  const charge = quote && firstCharge({ quote, plan, codes }, { t, format });

  const unticked = form.formState.errors.agreedTerms;

  useEffect(() => {
    if (unticked) scroller.current?.scrollToEnd();
  }, [unticked]);

  // Its banner says why the button has changed from Add a card to Confirm.
  useEffect(() => {
    if (card.isDown) scroller.current?.scrollTo({ y: 0 });
  }, [card.isDown]);

  async function submit() {
    if (draft.agreedTerms !== quote.terms) {
      const message = t('Agree to the terms to book');

      return form.setError('agreedTerms', { message }, { shouldFocus: true });
    }

    return card.isNeeded ? card.enter() : book(wizard, quote, card);
  }

  return (
    <StepPage
      wizard={wizard}
      form={form}
      title={t('Review and book')}
      scrollRef={scroller}
      price={charge}
      submitLabel={card.isNeeded ? t('Add a card') : t('Confirm')}
      isBusy={card.isBusy || quoting.isLoading}
      isBlocked={quoting.isLoadingError}
      onSubmit={proof.guard(submit)}
      {...(isPreview && endOfPreview(t))}
    >
      <QueryState query={quoting}>
        {({ firstDate, terms }) => (
          <>
            <CardOutcome card={card} onChange={form.submit(card.enter)} />

            {firstDate !== draft.firstDate && (
              <Banner
                tone="warning"
                message={t(
                  'That day is no longer available. We can start on {{date}}.',
                  {
                    date: format.date(firstDate),
                  },
                )}
              />
            )}

            <OrderSummary wizard={wizard} plan={plan} firstDate={firstDate} />
            <Bill quote={quote} format={format} {...charge} />
            <CodeNotes codes={codes} format={format} />
            <Terms wizard={wizard} form={form} terms={terms} />
            <PaymentNote
              takesCards={wizard.takesCards}
              isPhoneOrder={wizard.isPhoneOrder}
            />
          </>
        )}
      </QueryState>

      <EmailProofSheet {...proof.sheet} />
    </StepPage>
  );
}
