import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import timers from 'node:timers';
import { format } from 'node:util';

configure({ asyncUtilTimeout: 15_000 });

// React takes a stack for each element, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

// The preset's mock would record every one of React's looks at the clock.
performance.now = Date.now;

// Navigation, the chart and the cache leave timers running once unmounted,
// which must not keep the test process alive.
globalThis.setTimeout = (...call) => timers.setTimeout(...call).unref();

timeoutManager.setTimeoutProvider({
  setTimeout,
  setInterval: (run, ms) => timers.setInterval(run, ms).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

const EXPECTED = [
  // The whole app runs on real timers, so it updates between a test's steps.
  'not wrapped in act',
  // Jest's scroll view has no native view for Reanimated to watch.
  'animatedRef is not initialized',
];

const SHOWN_CHARACTERS = 600;

let logged;

function log(...parts) {
  const line = format(...parts).slice(0, SHOWN_CHARACTERS);

  if (!EXPECTED.some((words) => line.includes(words))) logged.push(line);
}

beforeEach(() => {
  logged = [];
  jest.spyOn(console, 'error').mockImplementation(log);
  jest.spyOn(console, 'warn').mockImplementation(log);
});

// A crash, a warning or a request with no fixture fails the test.
afterEach(() => {
  expect(logged).toEqual([]);
});
