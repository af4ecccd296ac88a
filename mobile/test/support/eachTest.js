import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import timers from 'node:timers';
import { format } from 'node:util';

configure({ asyncUtilTimeout: 15_000 });

// The cache's minutes-long timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => timers.setTimeout(run, ms).unref(),
  setInterval: (run, ms) => timers.setInterval(run, ms).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

// The whole app runs on real timers, so it updates between a test's steps.
const OUTSIDE_ACT = /not wrapped in act/;

const SHOWN_CHARACTERS = 600;

let logged;

beforeEach(() => {
  logged = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) =>
      logged.push(format(...parts).slice(0, SHOWN_CHARACTERS)),
    );
});

// A crash, a React warning or a request with no fixture fails the test.
afterEach(() => {
  expect(logged.filter((line) => !OUTSIDE_ACT.test(line))).toEqual([]);
});
