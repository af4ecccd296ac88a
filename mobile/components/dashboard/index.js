export { AttentionCard } from './AttentionCard';
export { FirstPlanCard } from './FirstPlanCard';
export { KeyFigures } from './KeyFigures';
export {
  CancelReasonsCard,
  WaitlistByZipCard,
  ZoneRevenueCard,
} from './Rankings';
export { RevenueCard } from './RevenueCard';
export { TodayProgress } from './TodayProgress';
export { WorkCard } from './WorkCard';
