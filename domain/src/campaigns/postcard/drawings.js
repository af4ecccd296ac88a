/** Things that stand on the ground are placed by the middle of their base. */
import { darken, inkOn, lighten } from './palette.js';
import { circle, line, path, placed, rect, shape, WHITE } from './shapes.js';

const RUBBER = '#22282B';
const GRIME = '#4E4128';
const DINGY = '#7C8069';
const FUMES = '#8C9A4B';

export const sparkle = (x, y, size, fill) =>
  placed(
    { x, y, scale: size / 10 },
    path('M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z', fill),
  );

export const bubble = (x, y, size, color) =>
  placed(
    { x, y, scale: size / 10 },
    circle(0, 0, 10, WHITE, {
      fillOpacity: 0.3,
      stroke: color,
      strokeWidth: 11 / size,
    }),
    line('M-6-1.5A6.2 6.2 0 0 1-1.5-6', color, 13 / size),
  );

const binBody = (color) => [
  shape('ellipse', { rx: 54, ry: 5, fill: RUBBER, fillOpacity: 0.16 }),
  rect({ x: -44, y: -30, width: 14, height: 30, rx: 6 }, RUBBER),
  rect({ x: 30, y: -30, width: 14, height: 30, rx: 6 }, RUBBER),
  path('M-43-112H43L34-10Q33-3 26-3H-26Q-33-3-34-10Z', color),
  path('M-43-112H43L34-10Q33-3 26-3H21L30-103H-42.2Z', darken(color, 0.16)),
  line('M-14-38V-18M0-38V-18M14-38V-18', darken(color, 0.16), 3.5),
  line('M-13-130V-135Q-13-138-10-138H10Q13-138 13-135V-130', RUBBER, 4),
  path('M-45-118Q-43-131-32-131H32Q43-131 45-118Z', lighten(color, 0.14)),
  rect({ x: -50, y: -120, width: 100, height: 10, rx: 5 }, darken(color, 0.3)),
];

export function cleanBin(place, color) {
  const face = inkOn(color, WHITE, darken(color, 0.72));

  return placed(
    place,
    binBody(color),
    line('M-34-94L-31.5-64M-30.8-55L-30.5-52', lighten(color, 0.5), 3.5),
    line('M-20-79Q-14-88-8-79M6-79Q12-88 18-79', face, 3.2),
    path('M-13-69H11Q10-55-1-55Q-12-55-13-69Z', face),
  );
}

const fly = (x, y, tilt) =>
  placed(
    { x, y, tilt },
    circle(-2.5, -3.5, 2.8, WHITE),
    circle(2.5, -3.5, 2.8, WHITE),
    shape('ellipse', { rx: 3.8, ry: 2.6, fill: RUBBER }),
  );

export const dirtyBin = (place) =>
  placed(
    place,
    binBody(DINGY),
    path(
      'M-42.8-110H42.8L41-90Q36-84 34-92T27-93V-78Q23-70 19-78V-95Q12-103 4-97T-12-99T-25-95V-70Q-29-62-33-70V-92Q-37-99-41.3-93Z',
      GRIME,
    ),
    path(
      'M-35-22Q-22-34-10-20T14-20T35-24L34-10Q33-3 26-3H-26Q-33-3-34-10Z',
      GRIME,
    ),
    circle(25, -48, 4.5, GRIME),
    circle(-25, -45, 3, GRIME),
    line('M-18-85L-10-80L-18-75M14-85L6-80L14-75', RUBBER, 3),
    line('M-14-58Q-10-65-6-60T2-60T10-58', RUBBER, 3),
    line(
      'M-62-62Q-71-72-62-82T-62-102M-76-50Q-83-58-76-66T-76-82M62-78Q71-88 62-98T62-118',
      FUMES,
      3,
    ),
    fly(-54, -134, -20),
    fly(40, -146, 15),
    fly(60, -52, 25),
  );

const pane = (x, y, fill) =>
  rect({ x, y, width: 13, height: 14, rx: 1.5 }, fill);

export const house = (place, { wall, roof, door, glass }) =>
  placed(
    place,
    rect({ x: 15, y: -74, width: 9, height: 22 }, darken(roof, 0.2)),
    path('M-33 0V-46L0-73L33-46V0Z', wall),
    line('M-38-43L0-74L38-43', roof, 7, { strokeLinejoin: 'round' }),
    circle(0, -52, 5, glass),
    path('M-7 0V-21A7 7 0 0 1 7-21V0Z', door),
    pane(-26, -33, glass),
    pane(13, -33, glass),
  );

export const tree = (place, leaves, trunk) =>
  placed(
    place,
    rect({ x: -15, y: -66, width: 30, height: 50, rx: 15 }, leaves),
    line('M0 0V-42M0-26L7-33', trunk, 2.5),
  );

const SUDS = [15, 10, 19, 12, 8, 16, 11, 20, 9, 14];

/** A bank of white suds along a line, from one edge of the card to the other. */
export const foam = (y) =>
  Array.from({ length: 26 }, (_, index) =>
    circle(index * 18 - 9, y + 6, SUDS[index % SUDS.length], WHITE),
  );

const SCALLOPS = 18;

export function rosette(radius, fill) {
  const bump = radius * 0.21;
  const points = Array.from({ length: SCALLOPS + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SCALLOPS;

    return [Math.cos(angle), Math.sin(angle)]
      .map((share) => (share * radius).toFixed(2))
      .join(' ');
  });

  return path(`M${points.join(`A${bump} ${bump} 0 0 1 `)}Z`, fill);
}
