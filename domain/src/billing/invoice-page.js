import Mustache from 'mustache';

import { describeService, INVOICE_STATUSES, sumsOf } from './words.js';

const TEMPLATE = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  @page { size: 612pt 792pt; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { width: 612pt; padding: 54pt; color: #171717; font: 10.5pt/1.45 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  header, .facts, .headline { display: flex; justify-content: space-between; gap: 24pt }
  header { padding-bottom: 18pt; border-bottom: 2pt solid #0b7954 }
  img { display: block; max-width: 160pt; max-height: 44pt; margin-bottom: 8pt }
  h1 { color: #0b7954; font-size: 24pt; line-height: 1.1 }
  h2 { font-size: 15pt; line-height: 1.3 }
  .quiet, th, .label { color: #546d7a }
  th, .label { font-size: 8pt; font-weight: bold; letter-spacing: 0.6pt; text-transform: uppercase }
  .facts { margin: 22pt 0 }
  .facts div:first-child { flex: 1 }
  .headline { align-items: center; padding: 14pt 18pt; border-radius: 10pt; background: #f1f5f9 }
  .headline.paid { background: #e1f3ed }
  .headline.open, .headline.failed { background: #fef3e0 }
  .headline b { font-size: 20pt }
  table { width: 100%; margin-top: 22pt; border-collapse: collapse }
  th, td { padding: 8pt 0; border-bottom: 0.75pt solid #e2e8f0; text-align: left; vertical-align: top }
  .end { padding-left: 20pt; text-align: right; white-space: nowrap }
  .sums { width: 250pt; margin: 8pt 0 0 auto }
  .sums td { padding-block: 4pt; border: 0 }
  .sums .strong td { padding-block: 7pt; border-top: 0.75pt solid #171717; font-size: 12pt; font-weight: bold }
  footer { margin-top: 44pt; text-align: center }
</style>
</head>
<body>
<header>
  <div>
    {{#logo}}<img src="{{.}}" alt="">{{/logo}}
    <h2>{{companyName}}</h2>
    {{#contacts}}<p class="quiet">{{.}}</p>{{/contacts}}
  </div>
  <div class="end"><h1>{{title}}</h1><p class="quiet">{{number}}</p></div>
</header>
<div class="facts">
  {{#facts}}<div><p class="label">{{label}}</p><b>{{value}}</b><p class="quiet">{{more}}</p></div>{{/facts}}
</div>
<div class="headline {{status}}"><span>{{standing}}</span><b>{{headline}}</b></div>
<table>
  <tr><th>{{descriptionHeading}}</th>{{#headings}}<th class="end">{{.}}</th>{{/headings}}</tr>
  {{#lines}}
  <tr><td>{{description}}<p class="quiet">{{service}}</p></td>{{#cells}}<td class="end">{{.}}</td>{{/cells}}</tr>
  {{/lines}}
</table>
<table class="sums">
  {{#sums}}<tr class="{{#strong}}strong{{/strong}}"><td>{{label}}</td><td class="end">{{value}}</td></tr>{{/sums}}
</table>
<footer class="quiet">{{thanks}}</footer>
</body>
</html>`;

/** Once an invoice has been paid, its page is a receipt. */
export const isReceipt = ({ paidDate }) => paidDate !== null;

/** One Letter page of HTML, from an invoice as the API describes it. */
export function invoicePage({ invoice, company, logo }, { t, format }) {
  const { number, paidDate, dueCents } = invoice;
  const service = describeService(invoice, format, t);
  const dated = (label, date) => ({ label, value: format.date(date, 'full') });

  return Mustache.render(TEMPLATE, {
    title: isReceipt(invoice) ? t('Receipt') : t('Invoice'),
    number: number && t('No. {{number}}', { number }),
    logo,
    companyName: company.name,
    contacts: [
      company.postalAddress,
      company.phone && format.phone(company.phone),
      company.email,
    ].filter(Boolean),
    facts: [
      {
        label: t('Billed to'),
        value: invoice.customerName,
        more: invoice.customerAddress,
      },
      dated(t('Issued'), invoice.issueDate),
      paidDate ? dated(t('Paid'), paidDate) : dated(t('Due'), invoice.dueDate),
    ],
    status: invoice.status,
    standing:
      dueCents > 0 ? t('Amount due') : t(INVOICE_STATUSES[invoice.status]),
    headline: format.money(dueCents || invoice.amountCents),
    descriptionHeading: t('Description'),
    headings: [t('Quantity'), t('Price'), t('Amount')],
    lines: invoice.lines.map(
      ({ description, quantity, unitCents, cents }, index) => ({
        description,
        service: index === 0 ? service : '',
        cells: [quantity, format.money(unitCents), format.money(cents)],
      }),
    ),
    sums: sumsOf(invoice, format, t),
    thanks: t('Thank you for choosing {{companyName}}.', {
      companyName: company.name,
    }),
  });
}
