import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Banner } from '../ui';

function aboutCollecting(invoice, t, format) {
  const { status, collection, nextRetryAt } = invoice;

  if (collection === 'outage') {
    return {
      tone: 'warning',
      title: t('The payment service is down'),
      message: t('The charge is queued, and is tried again every few minutes.'),
    };
  }

  if (collection) {
    return {
      icon: 'timer-sand',
      title: t('Confirming the card payment'),
      message: t("There's nothing to do. It can't be charged twice."),
    };
  }

  if (status === 'failed') {
    return {
      tone: 'error',
      title: t("The payment didn't go through"),
      message: nextRetryAt
        ? t('We try again on {{time}}. A new card is tried at once.', {
            time: format.dateTime(nextRetryAt, 'medium'),
          })
        : t(
            'No retries are left. Paying it brings back any visits that it paused.',
          ),
    };
  }

  return (
    invoice.ridesNextCharge && {
      message: t(
        'This is too small to charge by itself, so it joins the next card payment.',
      ),
    }
  );
}

function aboutDraft({ status, kind, dueDate }, t, format) {
  if (status !== 'draft') return null;

  return {
    title: t('Not sent yet'),
    message:
      kind === 'opening'
        ? t('This imported balance is billed on the go-live date, {{date}}.', {
            date: format.date(dueDate),
          })
        : t(
            'The visit had been cancelled, or came before go-live. You decide whether to bill it.',
          ),
  };
}

function aboutReturning(invoice, t, format) {
  const { refundingCents, refundRefusal } = invoice;

  if (refundingCents > 0) {
    return {
      icon: 'timer-sand',
      message: t('A refund of {{amount}} is waiting for the payment service.', {
        amount: format.money(refundingCents),
      }),
    };
  }

  if (refundRefusal) {
    return {
      tone: 'error',
      title: t('A refund of {{amount}} to the card was refused', {
        amount: format.money(refundRefusal.cents),
      }),
      message: refundRefusal.reason,
    };
  }

  if (invoice.jobReopened) {
    return {
      title: t('This visit was reopened'),
      message: t(
        "It won't be charged again. If it is skipped or cancelled, this is refunded.",
      ),
    };
  }

  return (
    invoice.withdrawn && {
      message: t('The visit was reopened, so this charge no longer stands.'),
    }
  );
}

/** The one thing that someone looking at an invoice most needs to know. */
export function InvoiceBanner({ invoice }) {
  const { t } = useTranslation();
  const format = useFormat();

  const banner = [aboutCollecting, aboutDraft, aboutReturning]
    .map((about) => about(invoice, t, format))
    .find(Boolean);

  return banner ? <Banner {...banner} /> : null;
}
