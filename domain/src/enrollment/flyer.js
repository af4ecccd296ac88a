import Mustache from 'mustache';

import { typableLink } from '../paper.js';
import { BILLING_MODES } from '../plans.js';
import { qrSvg } from '../qr.js';

const MOST_PLANS = 3;

/** With a longer company or plan name, names are set in smaller type. */
const SHORT_NAME = 36;

const TEMPLATE = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>{{name}}</title>
<style>
  @page { size: 612pt 792pt; margin: 0 }
  * { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  main { display: flex; flex-direction: column; justify-content: space-between; width: 612pt; height: 791pt; padding: 28pt; overflow: hidden; color: #171717; font: 14pt/1.3 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  header { padding: 30pt 34pt 36pt; border-radius: 24pt; background: linear-gradient(135deg, #0B7954, #546D7A); color: #FFF }
  .brand { display: flex; align-items: center; gap: 12pt; font-size: 19pt; font-weight: 700 }
  .brand img { max-width: 130pt; height: 48pt; padding: 4pt; border-radius: 10pt; background: #FFF; object-fit: contain }
  h1 { margin: 22pt 0 10pt; font-size: 46pt; line-height: 1.05; letter-spacing: -1pt }
  header p { font-size: 17pt }
  .plans { display: flex; gap: 12pt }
  .plans div { display: flex; flex: 1; flex-direction: column; padding: 16pt 10pt; border-radius: 18pt; background: #E1F3ED; text-align: center }
  .plans b { margin: auto 0 }
  .plans strong { color: #0B7954; font-size: 32pt }
  .join { display: flex; align-items: center; gap: 26pt }
  .code { flex: none; width: 214pt; height: 214pt; padding: 6pt; border: 3pt solid #0B7954; border-radius: 24pt }
  h2 { margin-bottom: 14pt; font-size: 25pt; line-height: 1.1 }
  ol { padding-left: 22pt; font-size: 16pt; line-height: 1.7 }
  li::marker { color: #0B7954; font-weight: 700 }
  footer { padding-top: 14pt; border-top: 1pt solid #78909C; font-size: 13pt; line-height: 1.5; text-align: center }
  .long .brand { font-size: 15pt }
  .long .plans b, .long footer { font-size: 11pt }
</style>
</head>
<body>
<main{{#hasLongName}} class="long"{{/hasLongName}}>
  <header>
    <div class="brand">{{#logo}}<img src="{{.}}" alt="">{{/logo}}{{name}}</div>
    <h1>{{headline}}</h1>
    <p>{{pitch}}</p>
  </header>
  {{#plans.length}}
  <section class="plans">
    {{#plans}}<div><b>{{name}}</b><strong>{{price}}</strong>{{unit}}</div>{{/plans}}
  </section>
  {{/plans.length}}
  <section class="join">
    <div class="code" aria-hidden="true">{{{code}}}</div>
    <div><h2>{{call}}</h2><ol>{{#steps}}<li>{{.}}</li>{{/steps}}</ol></div>
  </section>
  <footer><b>{{link}}</b><br>{{companyCode}}{{#phone}} · {{.}}{{/phone}}</footer>
</main>
</body>
</html>`;

/** A Letter page whose QR code counts its sign-ups under the source `flyer`. */
export const flyerHtml = ({ company, logo, plans, url }, { t, format }) =>
  Mustache.render(TEMPLATE, {
    name: company.name,
    logo,
    hasLongName: [company, ...plans.slice(0, MOST_PLANS)].some(
      ({ name }) => name.length > SHORT_NAME,
    ),
    headline: t('Clean bins, without lifting a finger.'),
    pitch: t('We wash your trash and recycling bins right at your curb.'),
    plans: plans.slice(0, MOST_PLANS).map((plan) => ({
      name: plan.name,
      price: format.price(plan.priceCents),
      unit: t('{{unit}}, for {{count}} bins', {
        unit: t(BILLING_MODES[plan.billingMode].unit),
        count: plan.binsIncluded,
        defaultValue_one: '{{unit}}, for {{count}} bin',
      }),
    })),
    code: qrSvg(`${url}?source=flyer`),
    call: t('Scan to book in a minute'),
    steps: [
      t('Enter your address'),
      t('See your price and first date'),
      t('Leave your bins out'),
    ],
    link: typableLink(url),
    companyCode: t('Company code: {{code}}', { code: company.slug }),
    phone: company.phone && format.phone(company.phone),
  });
