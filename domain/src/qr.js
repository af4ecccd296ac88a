import { renderSVG } from 'uqr';

/** A QR code for a printed page. It fills its box, quiet margin included. */
export const qrSvg = (text) => renderSVG(text, { ecc: 'M', border: 4 });
