export { DayChips } from './DayChips';
export { DaySummary } from './DaySummary';
export { LocationBanner } from './LocationBanner';
export { NextStopCard } from './NextStopCard';
export { NoRoute } from './NoRoute';
export { SkipStopSheet } from './SkipStopSheet';
export { StopDetails } from './StopDetails';
export { StopsList } from './StopsList';
