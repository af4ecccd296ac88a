import Mustache from 'mustache';

import { PLACEMENTS } from '../customers.js';
import { dotted } from '../facts.js';
import { describeBins } from '../plans.js';
import { describeLoad } from './words.js';

// A table's head and foot repeat on every page, so they are also its margins.
const TEMPLATE = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  @page { size: 612pt 792pt; margin: 0 }
  body { margin: 0; color: #171717; font: 10pt/1.3 Helvetica, Arial, sans-serif }
  table { width: 540pt; margin: 0 36pt; border-collapse: collapse; table-layout: fixed }
  table + table { break-before: page }
  tr { break-inside: avoid }
  th, td { padding: 4pt; text-align: left; overflow-wrap: anywhere }
  th { border-bottom: 1.5pt solid; font-size: 8pt; text-transform: uppercase }
  tbody td { border-bottom: 0.5pt solid #999 }
  thead td { padding: 36pt 4pt 10pt }
  tfoot td { height: 30pt }
  h1 { margin: 0; font-size: 17pt }
  small { display: block; color: #444; font-size: 9pt }
  .box { width: 12pt; height: 12pt; border: 1pt solid; line-height: 12pt; text-align: center }
</style>
</head>
<body>
{{#routes}}
<table>
  <colgroup>
    <col style="width: 30pt"><col style="width: 58pt"><col style="width: 160pt">
    <col style="width: 100pt"><col><col style="width: 42pt">
  </colgroup>
  <thead>
    <tr><td colspan="6"><h1>{{heading}}</h1><small>{{summary}}</small></td></tr>
    <tr>{{#columns}}<th>{{.}}</th>{{/columns}}</tr>
  </thead>
  <tbody>
    {{#rows}}
    <tr>
      <td><b>{{number}}</b></td>
      <td>{{time}}</td>
      <td><b>{{street}}</b><small>{{name}}</small></td>
      <td>{{bins}}</td>
      <td>{{notes}}</td>
      <td><div class="box">{{mark}}</div></td>
    </tr>
    {{/rows}}
  </tbody>
  <tfoot><tr><td colspan="6"></td></tr></tfoot>
</table>
{{/routes}}
</body>
</html>`;

const MARKS = { done: '✓', skipped: '–' };

/** Routes on paper, each from a new page. Paper gets lost, so no gate codes. */
export function routeSheetHtml(routes, { companyName, t, format }) {
  const rowOf = (stop, index) => ({
    number: index + 1,
    time: stop.arrivesAt && format.time(stop.arrivesAt),
    street: stop.streetLine,
    name: stop.name,
    bins: describeBins(stop.bins, t),
    mark: MARKS[stop.status],
    notes: dotted(
      stop.isFirst && t('First visit'),
      stop.hasDog && t('Dog in yard'),
      stop.placement && t(PLACEMENTS[stop.placement].label),
      stop.placementNote,
    ),
  });

  return Mustache.render(TEMPLATE, {
    title: t('Route sheet'),
    columns: ['#', t('Around'), t('Address'), t('Bins'), t('Notes'), t('Done')],
    routes: routes.map((route) => ({
      heading: dotted(route.truckName, format.dateLabel(route.date)),
      summary: dotted(
        companyName,
        route.driverName,
        describeLoad(route, t, format),
      ),
      rows: route.stops.map(rowOf),
    })),
  });
}
