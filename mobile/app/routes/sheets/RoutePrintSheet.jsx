import { routeSheetHtml } from '@curbloop/domain/routing/route-sheet';
import { useTranslation } from 'react-i18next';

import { PrintSheet } from '../../../components/print';
import { useFormat, useMe } from '../../../hooks/data';
import { isOutline, useFullStops } from '../../../hooks/routes';

/** One route's sheet, or with no `subject` every route's. */
export function RoutePrintSheet({ day, subject: route, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const companyName = useMe().company.name;

  const routes = day.routes.filter(({ id, stops }) =>
    route ? id === route.id : stops.length > 0,
  );
  const stops = routes.flatMap((each) => each.stops);
  const { inFull, error, refetch } = useFullStops(stops);

  const html =
    !stops.map(inFull).some(isOutline) &&
    routeSheetHtml(
      routes.map((each) => ({ ...each, stops: each.stops.map(inFull) })),
      { companyName, t, format },
    );

  return (
    <PrintSheet
      title={t('Route sheet')}
      subtitle={format.dateLabel(day.date)}
      html={html}
      error={error}
      onRetry={refetch}
      onClose={onClose}
    />
  );
}
