import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Pill } from '../ui';
import { Preview } from './Preview';

export function VisitsPreview({ query }) {
  const { t } = useTranslation();
  const format = useFormat();

  const outcomeOf = ({ date, toDate }) =>
    toDate
      ? { tone: 'brand', label: format.dateLabel(toDate, 'medium') }
      : {
          tone: 'muted',
          icon: 'close',
          label: format.dateLabel(date, 'medium'),
        };

  const describe = ({
    visitCount,
    customerCount,
    mergedCount,
    noEmailCount,
    visits,
  }) => ({
    title:
      visitCount === 0
        ? t('No booked visits are affected')
        : t('{{count}} visits are affected', {
            count: visitCount,
            defaultValue_one: '{{count}} visit is affected',
          }),
    notes: [
      customerCount > 0 &&
        t(
          '{{count}} customers get one notice each. Later visits keep their dates.',
          {
            count: customerCount,
            defaultValue_one:
              '{{count}} customer gets a notice. Later visits keep their dates.',
          },
        ),
      mergedCount > 0 &&
        t(
          '{{count}} already have a visit on their new day, and the two become one.',
          {
            count: mergedCount,
            defaultValue_one:
              '{{count}} already has a visit on their new day, and the two become one.',
          },
        ),
    ],
    noEmailCount,
    total: visitCount,
    rows: visits.map((visit) => ({
      id: visit.id,
      title: visit.name,
      hint: visit.streetLine,
      trailing: <Pill {...outcomeOf(visit)} />,
    })),
  });

  return <Preview query={query} describe={describe} />;
}
