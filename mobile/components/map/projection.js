/**
 * Web Mercator, as Google's maps use it. A view is `{lat, lng, zoom}`, and an
 * offset is `{x, y}` in points from the middle of the view.
 */
const TILE = 256;
const EQUATOR_M = 40_075_017;
const MAX_LATITUDE = 85;
const MIN_ZOOM = 3;
const MAX_ZOOM = 20;
const CLOSEST_FIT = 16.5;

const WHOLE_COUNTRY = { lat: 39, lng: -98, zoom: MIN_ZOOM };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
const radians = (degrees) => (degrees * Math.PI) / 180;
const worldSize = (zoom) => TILE * 2 ** zoom;

const toWorld = ({ lat, lng }) => ({
  x: lng / 360,
  y:
    -Math.atanh(Math.sin(radians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)))) /
    (2 * Math.PI),
});

const fromWorld = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI,
  lng: clamp(x * 360, -180, 180),
});

/** Gives a function from a point to its offset in this view. */
export function projector(view) {
  const centre = toWorld(view);
  const size = worldSize(view.zoom);

  return (point) => {
    const { x, y } = toWorld(point);

    return { x: (x - centre.x) * size, y: (y - centre.y) * size };
  };
}

export const isWithin = ({ x, y }, { width, height }) =>
  Math.abs(x) < width / 2 && Math.abs(y) < height / 2;

export function pointAt(view, { x, y }) {
  const centre = toWorld(view);
  const size = worldSize(view.zoom);

  return fromWorld({ x: centre.x + x / size, y: centre.y + y / size });
}

export const panned = (view, offset) => ({
  ...pointAt(view, offset),
  zoom: view.zoom,
});

/** Whatever is at the `anchor` offset stays there. */
export function zoomed(view, steps, anchor) {
  const zoom = clamp(view.zoom + steps, MIN_ZOOM, MAX_ZOOM);

  if (!anchor) return { ...view, zoom };

  return panned(
    { ...pointAt(view, anchor), zoom },
    { x: -anchor.x, y: -anchor.y },
  );
}

/** The closest view that holds all the points in a box. */
export function viewOf(points, { width, height }) {
  if (points.length === 0) return WHOLE_COUNTRY;

  const world = points.map(toWorld);
  const [across, down] = ['x', 'y'].map((axis) => {
    const values = world.map((point) => point[axis]);
    const min = Math.min(...values);
    const max = Math.max(...values);

    return { middle: (min + max) / 2, span: (max - min) * TILE };
  });

  const scale = Math.min(width / across.span, height / down.span);

  return {
    ...fromWorld({ x: across.middle, y: down.middle }),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, CLOSEST_FIT),
  };
}

export const metresPerPoint = ({ lat, zoom }) =>
  (EQUATOR_M * Math.cos(radians(lat))) / worldSize(zoom);

/** Google reports back each view that it is given, give or take rounding. */
export function isSameView(one, other) {
  const { x, y } = projector(one)(other);

  return Math.hypot(x, y) < 0.5 && Math.abs(one.zoom - other.zoom) < 0.001;
}
