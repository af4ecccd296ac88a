export {
  useChangeEnrollment,
  useEnrollmentChoices,
  useFlyer,
  useFunnel,
} from './useEnrollment';
export { describeAreas, useInviteWaitlist, useWaitlist } from './useWaitlist';
