export { ChecklistRow } from './ChecklistRow';
export { ITEM_ICONS } from './looks';
export { PlacementFields } from './PlacementFields';
export { QueueFigures } from './QueueFigures';
export { QueueRow } from './QueueRow';
export { StagePill } from './StagePill';
export { Stars } from './Stars';
export { TaskRow } from './TaskRow';
