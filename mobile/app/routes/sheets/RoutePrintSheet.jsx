import { routeSheetHtml } from '@curbloop/domain/routing/route-sheet';
import { useTranslation } from 'react-i18next';

import { PrintSheet } from '../../../components/print';
import { useFormat, useMe } from '../../../hooks/data';

/** One route's sheet, or with no `subject` every route's. */
export function RoutePrintSheet({ day, subject: route, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const companyName = useMe().company.name;

  const routes = route
    ? [route]
    : day.routes.filter(({ stops }) => stops.length > 0);

  return (
    <PrintSheet
      title={t('Route sheet')}
      subtitle={format.date(day.date)}
      html={routeSheetHtml(routes, { companyName, t, format })}
      onClose={onClose}
    />
  );
}
