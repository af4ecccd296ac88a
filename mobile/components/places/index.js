export { AddressFileResult } from './AddressFileResult';
export { CoordinatesField } from './CoordinatesField';
