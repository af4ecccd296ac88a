import { searchWords } from '@curbloop/domain/search';

const MAX_SORT_LENGTH = 120;

/** A geocoded place as a customer's columns. A given pin wins over its own. */
export function placeColumns(place, { lat, lng, pinSource } = {}) {
  const pin =
    lat == null ? place : { lat, lng, pinSource: pinSource ?? 'manual' };

  return {
    address: place.line,
    streetLine: place.streetLine,
    unit: place.unit,
    city: place.city,
    state: place.state,
    postcode: place.postcode,
    addressKey: place.key,
    lat: pin.lat,
    lng: pin.lng,
    pinSource: pin.pinSource,
  };
}

/** What the list is sorted and searched by. Each word has a space each side. */
export function searchColumns(customer) {
  const { name, address, addressKey, email, referralCode } = customer;
  const houseNumber = /^\d*/.exec(address)[0];
  const texts = [name, houseNumber, address, addressKey, email, referralCode];
  const words = new Set(searchWords(texts.join(' ')));

  return {
    sortName: [...searchWords(name).join(' ')]
      .slice(0, MAX_SORT_LENGTH)
      .join(''),
    searchText: ` ${[...words].join(' ')} `,
  };
}

/** What a customer's login repeats of them. */
export const loginColumns = ({ name, email, streetLine }) => ({
  name,
  email,
  label: streetLine,
});
