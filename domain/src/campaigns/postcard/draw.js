import { typableLink } from '../../paper.js';
import { back } from './back.js';
import { makeover } from './layouts/makeover.js';
import { spotlight } from './layouts/spotlight.js';
import { street } from './layouts/street.js';
import { ticket } from './layouts/ticket.js';
import { paletteOf } from './palette.js';
import { group } from './shapes.js';

const FRONTS = { spotlight, street, makeover, ticket };

const curled = (text) => text.replace(/(\p{L})'/gu, '$1’');
const unbroken = (text) => text.replaceAll(' ', '\u00A0');

/**
 * A design's `{front, back}`, with no recipient. `link` is where the QR code
 * leads, a `photo` is `{href}`, and a `logo` is `{href, aspect}`.
 */
export function drawPostcard(
  design,
  { company, link, photo, logo, t, format },
) {
  const phone = company.phone && unbroken(format.phone(company.phone));

  const card = {
    headline: curled(design.headline),
    offer: curled(design.offer),
    backHeadline: curled(design.backHeadline),
    message: curled(design.message),
    t,
    link,
    photo,
    logo: design.showLogo && logo,
    colors: paletteOf(design),
    companyName: company.name,
    returnAddress: company.postalAddress ?? '',
    contact: phone
      ? t('Curbside bin cleaning. Call {{phone}}', { phone })
      : t('Curbside bin cleaning'),
    otherWay: phone
      ? t('or call {{phone}}', { phone })
      : t('or visit {{site}}', { site: typableLink(link) }),
  };

  return { front: group(FRONTS[design.layout](card)), back: group(back(card)) };
}
