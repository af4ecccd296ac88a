export { BalanceTiles } from './BalanceTiles';
export { BinPrice } from './BinPrice';
export { LastCleanCard } from './LastCleanCard';
export { MissedVisitBanner } from './MissedVisitBanner';
export { MoveOutcome } from './MoveOutcome';
export { NextVisitCard } from './NextVisitCard';
export { PlanRow } from './PlanRow';
export { ReferCard } from './ReferCard';
