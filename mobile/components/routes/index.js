export { DateSheet } from './DateSheet';
export { DateStepper } from './DateStepper';
export { GroupCard } from './GroupCard';
export { PlanSteps } from './PlanSteps';
export { PositionSheet } from './PositionSheet';
export { RouteStatus } from './RouteStatus';
export { DragHandle, SortableArea, SortableStops } from './SortableStops';
export { StopRow } from './StopRow';
export { ViewToggle } from './ViewToggle';
