import { encode, renderSVG } from 'uqr';

const OPTIONS = { ecc: 'M', border: 4 };

/** A QR code for a printed page. It fills its box, quiet margin included. */
export const qrSvg = (text) => renderSVG(text, OPTIONS);

/** The same code as one SVG `path`, `size` units square, for a larger drawing. */
export function qrOutline(text) {
  const { data, size } = encode(text, OPTIONS);

  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );

  return { path: squares.join(''), size };
}
