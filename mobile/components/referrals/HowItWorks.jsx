import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Card, Timeline } from '../ui';

export function HowItWorks({ rewards: { referrerCents, refereeCents } }) {
  const { t } = useTranslation();
  const format = useFormat();

  const credits = [
    referrerCents > 0 &&
      t('You get {{amount}} off your next invoice.', {
        amount: format.price(referrerCents),
      }),
    refereeCents > 0 &&
      t('They get {{amount}} off their next invoice.', {
        amount: format.price(refereeCents),
      }),
  ].filter(Boolean);

  const steps = [
    {
      title: t('Share your link'),
      hint: t('Send it, or let a neighbor scan your QR code.'),
    },
    {
      title: t('Your friend signs up'),
      hint: t('They must be a new customer, at another home.'),
    },
    credits.length > 0 && {
      title: t('Their first invoice is paid'),
      hint: credits.join(' '),
    },
  ];

  return (
    <Card title={t('How it works')}>
      <Timeline items={steps.filter(Boolean)} />
    </Card>
  );
}
