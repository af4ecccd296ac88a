export { FleetMap } from './FleetMap';
export { TruckCard } from './TruckCard';
