export { MapView } from './MapView';
export { PinEditor } from './PinEditor';
export { stopMarker } from './stopMarker';
