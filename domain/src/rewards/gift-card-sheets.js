import Mustache from 'mustache';

import { joinPath } from '../enrollment/signup.js';
import { inGroupsOf, typableLink } from '../paper.js';
import { qrSvg } from '../qr.js';
import { CARDS_A_SHEET, groupCode } from './gift-cards.js';

/** A longer name would not fit two lines, so it is set in smaller type. */
const SHORT_NAME = 32;

// Avery 5371. Each face stands 7pt inside its card, which hides a printer's drift.
const TEMPLATE = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>
  @page { size: 612pt 792pt; margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { width: 612pt; color: #171717; font: 7pt/1.2 Helvetica, Arial, sans-serif }
  .sheet { display: grid; grid-template-columns: 252pt 252pt; grid-auto-rows: 144pt; padding: 36pt 54pt 0 }
  .sheet + .sheet { page-break-before: always }
  @media screen { .sheet { height: 792pt } .sheet + .sheet { box-shadow: inset 0 2pt #e2e8f0 } }
  article { padding: 7pt }
  .face { display: flex; flex-direction: column; height: 130pt; overflow: hidden; border-radius: 10pt; background: #e1f3ed }
  .front { display: flex; flex: 1; gap: 10pt; min-height: 0; padding: 10pt 10pt 8pt 12pt; color: #ffffff;
    background: radial-gradient(circle at 116pt 86pt, #ffffff1f 26pt, #ffffff00 26.5pt),
      radial-gradient(circle at 136pt 48pt, #ffffff1f 9pt, #ffffff00 9.5pt),
      linear-gradient(135deg, #0b7954, #546d7a) }
  .words { display: flex; flex: 1; flex-direction: column; min-width: 0 }
  header { display: flex; align-items: center; gap: 5pt; margin-bottom: auto }
  .logo { flex: none; width: 22pt; height: 22pt; border: 1.5pt solid #ffffff; border-radius: 5pt; background: #ffffff url("{{{logo}}}") center / contain no-repeat }
  h2 { display: -webkit-box; overflow: hidden; font-size: 10.5pt; line-height: 1.15; overflow-wrap: anywhere; -webkit-box-orient: vertical; -webkit-line-clamp: 2 }
  h2.long { font-size: 7pt; -webkit-line-clamp: 4 }
  .label { font-weight: bold; letter-spacing: 1pt; text-transform: uppercase }
  .amount { font-size: 28pt; font-weight: bold; line-height: 1.05 }
  .qr { flex: none; align-self: center; width: 74pt; height: 74pt; overflow: hidden; border-radius: 6pt }
  .qr svg { display: block; width: 100%; height: 100% }
  footer { padding: 6pt 10pt 6pt 12pt }
  footer div { display: flex; align-items: baseline; justify-content: space-between }
  code { font: bold 12.5pt/1.2 Menlo, Consolas, 'DejaVu Sans Mono', monospace; letter-spacing: 0.5pt }
  footer b { color: #0b7954 }
  footer p { max-height: 17pt; margin-top: 1pt; overflow: hidden; word-break: break-all }
</style>
</head>
<body>
{{#sheets}}
<div class="sheet">
  {{#cards}}
  <article><div class="face">
    <div class="front">
      <div class="words">
        <header>{{#logo}}<span class="logo"></span>{{/logo}}<h2{{#hasLongName}} class="long"{{/hasLongName}}>{{companyName}}</h2></header>
        <p class="label">{{label}}</p>
        <p class="amount">{{amount}}</p>
      </div>
      <div class="qr">{{{qr}}}</div>
    </div>
    <footer><div><code>{{code}}</code><b>{{lifetime}}</b></div><p>{{directions}}</p></footer>
  </div></article>
  {{/cards}}
</div>
{{/sheets}}
</body>
</html>`;

export const countSheets = (cardCount) => Math.ceil(cardCount / CARDS_A_SHEET);

/**
 * Letter pages of HTML, from cards that are `{code, link, initialCents}`. It
 * awaits `afterSheet()`, since hundreds of QR codes in one go freeze a screen.
 */
export async function giftCardSheets(
  { cards, company, logo, appUrl },
  { t, format },
  afterSheet,
) {
  const faceOf = ({ code, link, initialCents }) => ({
    code: groupCode(code),
    amount: format.price(initialCents),
    qr: qrSvg(link),
  });

  const sheets = [];

  for (const sheet of inGroupsOf(CARDS_A_SHEET, cards)) {
    sheets.push({ cards: sheet.map(faceOf) });

    await afterSheet?.();
  }

  return Mustache.render(TEMPLATE, {
    sheets,
    // In the style sheet it stands once, and not on each of 500 cards.
    logo: logo && encodeURI(logo),
    title: t('Gift cards'),
    companyName: company.name,
    hasLongName: company.name.length > SHORT_NAME,
    label: t('Gift card'),
    lifetime: t('Never expires'),
    directions: t('Scan, or go to {{address}}', {
      address: typableLink(appUrl + joinPath(company.slug)),
    }),
  });
}
