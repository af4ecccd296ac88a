import { placeRoutes } from './routes.js';

export {
  listAddressFiles,
  presentAddressFile,
  storeAddressFile,
} from './address-files.js';
export { homesNear, suggestAddresses } from './address-points.js';
export { geocode, geocodeMany } from './geocode.js';
export { parseAddress, parseHouseNumber } from './parse-address.js';
export { lookupPostcode, nearestPostcodes, stateCode } from './postcodes.js';
export { nameStreet } from './streets.js';

export const placesModule = { name: 'places', routes: placeRoutes };
