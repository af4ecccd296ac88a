export { DripCard, DripStatus, PostcardCard } from './CampaignCards';
export { LayoutChoice, SchemeChoice } from './DesignChoices';
export { Figures } from './Figures';
export { CHANNEL_LOOKS, OUTCOME_LOOKS, TRIGGER_LOOKS } from './looks';
export { PostcardFace } from './PostcardFace';
export { StepList } from './StepList';
export {
  describeAudience,
  describeCards,
  describeReach,
  describeSignUps,
  describeStep,
} from './words';
