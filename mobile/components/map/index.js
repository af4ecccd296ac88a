export { MapView } from './MapView';
export { PinEditor } from './PinEditor';
