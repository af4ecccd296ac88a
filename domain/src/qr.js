import { encode } from 'uqr';

const OPTIONS = { ecc: 'M', border: 4 };

/** A bar for each run of dark squares, which keeps 500 codes on a page light. */
function barsOf(row, y) {
  const runs = row.map(Number).join('').matchAll(/1+/g);

  return Array.from(
    runs,
    ({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
  );
}

/** A QR code as one SVG `path`, `size` units square, quiet margin included. */
export function qrOutline(text) {
  const { data, size } = encode(text, OPTIONS);

  return { path: data.flatMap(barsOf).join(''), size };
}

/** The same code for a printed page, where it fills its box. */
export function qrSvg(text) {
  const { path, size } = qrOutline(text);

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><rect width="${size}" height="${size}" fill="white"/><path d="${path}"/></svg>`;
}
