import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

import { panned, pointAt, zoomed } from './projection';

const TAP_SLOP = 6;
const WHEEL_REST_MS = 140;

/** The fingers' midpoint on the page, and how far apart they are. */
function readGrip({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;

  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/**
 * Turns drags, pinches, taps and the mouse wheel into views. `onMove` gets each
 * step, and `onRest` the last. Spread the result on the plot.
 */
export function usePlotGestures({
  view,
  keepsCentre,
  onMove,
  onRest,
  onPress,
}) {
  const ref = useRef(null);
  const touch = useRef(null);
  const latest = useRef(null);
  const middle = useRef({ x: 0, y: 0 });
  const wheelTimer = useRef(null);

  const fromMiddle = ({ x, y }) => ({
    x: x - middle.current.x,
    y: y - middle.current.y,
  });

  function measure(then) {
    ref.current.measure((_x, _y, width, height, left, top) => {
      middle.current = { x: left + width / 2, y: top + height / 2 };
      then?.();
    });
  }

  function move(change) {
    latest.current = change(latest.current ?? view);
    onMove(latest.current);
  }

  function rest() {
    if (latest.current) onRest(latest.current);

    latest.current = null;
  }

  function zoomAt(place, steps) {
    move((from) => zoomed(from, steps, keepsCentre ? null : fromMiddle(place)));
  }

  function onResponderMove(event) {
    const grip = readGrip(event);
    const before = touch.current;
    const slide = { x: before.x - grip.x, y: before.y - grip.y };
    const isStillATap =
      !latest.current &&
      grip.fingers === 1 &&
      Math.hypot(slide.x, slide.y) < TAP_SLOP;

    if (isStillATap) return;

    touch.current = grip;

    if (grip.fingers !== before.fingers) return;

    if (grip.fingers === 1 || !keepsCentre) move((from) => panned(from, slide));

    if (grip.spread && before.spread) {
      zoomAt(grip, Math.log2(grip.spread / before.spread));
    }
  }

  const onWheel = useEffectEvent((event) => {
    const box = event.currentTarget.getBoundingClientRect();

    // A pinch on a trackpad arrives as small turns with the control key down.
    const steps = -event.deltaY / (event.ctrlKey ? 60 : 240);

    event.preventDefault();
    middle.current = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    zoomAt({ x: event.clientX, y: event.clientY }, steps);

    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(rest, WHEEL_REST_MS);
  });

  // React's own wheel listener is passive, so the page would scroll as well.
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;

    const element = ref.current;
    const listener = (event) => onWheel(event);

    element.addEventListener('wheel', listener, { passive: false });

    return () => element.removeEventListener('wheel', listener);
  }, []);

  return {
    ref,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove,
    onResponderTerminate: rest,

    onResponderGrant(event) {
      touch.current = readGrip(event);
      measure();

      // On Android this keeps a scroll view from taking the drag.
      return true;
    },

    onResponderRelease() {
      if (latest.current) rest();
      else measure(() => onPress(pointAt(view, fromMiddle(touch.current))));
    },
  };
}
