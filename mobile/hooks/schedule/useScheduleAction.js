import { useAction } from '../data';

const SCHEDULE = [
  'jobs',
  'subscriptions',
  'calendar',
  'closures',
  'price-changes',
  'customers',
  'routes',
  'dashboard',
  'portal',
];

/** A write that may change any visit, and so every screen that shows one. */
export const useScheduleAction = (send, done) =>
  useAction(send, { refetch: SCHEDULE, done });
