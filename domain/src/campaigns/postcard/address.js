import { largestSize, wrap } from './fitting.js';
import { setLines } from './lettering.js';
import { BLACK, group } from './shapes.js';

/** The size of a mailing label, and inside the postal limits at 9 × 6 too. */
export const ADDRESS_BOX = { x: 216, y: 160, width: 180, height: 72 };

const ADDRESS = { size: 11, smallest: 8, leading: 1.15 };

/** Sorting machines need 8 pt, so a name that won't fit is cut, not shrunk. */
export function addressBlock({ name, streetLine, townLine }, box) {
  const { leading } = ADDRESS;
  const roomAt = (size) => Math.floor(box.height / (size * leading));
  const partsAt = (size) =>
    [name, streetLine, townLine].map((part) => wrap(part, box.width / size));

  const size = largestSize(ADDRESS.size, ADDRESS.smallest, (tried) =>
    partsAt(tried).every((lines) => lines.length <= 1),
  );
  const [names, streets, towns] = partsAt(size);

  const room = roomAt(size) - towns.length;
  const street = streets.slice(0, Math.max(1, room - 1));
  const lines = [
    ...names.slice(0, Math.max(0, room - street.length)),
    ...street,
    ...towns,
  ];

  return setLines({ lines, size }, box, { fill: BLACK, leading });
}

export const addressedTo = (recipient, back) =>
  group(back, addressBlock(recipient, ADDRESS_BOX));
