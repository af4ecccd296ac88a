import { msg } from '../language.js';

export const INVOICE_STATUSES = {
  draft: msg('Draft'),
  open: msg('Unpaid'),
  paid: msg('Paid'),
  failed: msg('Failed'),
  refunded: msg('Refunded'),
  void: msg('Void'),
};

export const METHODS = {
  gift: msg('Gift money'),
  credit: msg('Credit'),
  card: msg('Card'),
  cash: msg('Cash'),
  check: msg('Check'),
};

const LINES = {
  plan: msg('Bin cleaning, {{name}}'),
  extra_bins: msg('Extra bin'),
  extra_visit: msg('Extra visit'),
  skip_fee: msg('Skipped visit: {{name}}'),
  opening: msg('Balance brought forward'),
};

/** A one-off charge is in the office's own words. */
export const describeLine = ({ kind, name }, t) =>
  kind in LINES ? t(LINES[kind], { name }) : name;

/** The day of the visit, or the days of the month, that an invoice is for. */
export function describeService({ serviceDate, serviceEndDate }, format, t) {
  if (!serviceDate) return null;

  if (!serviceEndDate) {
    return t('Visit on {{date}}', { date: format.date(serviceDate, 'full') });
  }

  return t('{{from}} to {{to}}', {
    from: format.date(serviceDate, 'short'),
    to: format.date(serviceEndDate, 'full'),
  });
}
