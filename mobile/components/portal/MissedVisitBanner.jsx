import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { useVisitWords } from '../schedule';
import { Banner } from '../ui';

export function MissedVisitBanner({ visit, onMessage }) {
  const { t } = useTranslation();
  const date = useFormat().date(visit.date, 'medium');
  const { summary } = useVisitWords(visit);

  const words =
    visit.status === 'skipped'
      ? {
          title: t("We couldn't clean your bins on {{date}}", { date }),
          message: summary,
        }
      : {
          title: t('Your visit on {{date}} is overdue', { date }),
          message: t('Sorry about that. Ask us for a new day.'),
        };

  return (
    <Banner
      {...words}
      tone="warning"
      action={{ label: t('Ask us'), onPress: onMessage }}
    />
  );
}
