import { headingKey } from '../files/header.js';

/**
 * The headings that other products and owners give each field, best first: a
 * mobile number is preferred to a home number.
 */
const HEADINGS = {
  name: `name customername clientname displayname fullname customerfullname
    customer client contactname contact homeowner nombre`,
  firstName: 'firstname first givenname',
  lastName: 'lastname last surname familyname',
  companyName: 'companyname company businessname business organizationname',
  email: `email emails emailaddress customeremail primaryemail mainemail
    email1value email1 email2value`,
  phone: `mobile mobilephone mobilephones mobilenumber cell cellphone cellnumber
    phone phoneno phonenumber phonenumbers mainphone mainphones primaryphone
    telephone tel phone1value phone1 phone2value homenumber homephone homephones
    worknumber workphone workphones`,
  address: `serviceaddress servicestreet1 servicestreet propertyaddress
    shipaddress shippingaddress address streetaddress streetaddress1 street
    street1 address1 addressline1 fulladdress homeaddress address1streetline1
    address1street`,
  unit: `servicestreet2 unit apt aptunit apartment suite street2 streetaddress2
    address2 addressline2 address1streetline2 address1extendedaddress`,
  city: 'servicecity city town address1city',
  state:
    'servicestate state st region stateprovince address1state address1region',
  postcode: `servicezipcode servicezip zip zipcode postalcode postcode
    zippostalcode address1postalcode`,
  plan: `plan planname serviceplan subscription package frequency
    servicefrequency howoften service`,
  price: 'price ownprice theirprice rate pricepervisit monthlyprice',
  trashBins: `trashbins trashcans bins cans numberofbins numberofcans ofbins
    ofcans noofbins bincount cancount trash`,
  recyclingBins: 'recyclingbins recyclebins recyclingcans recycling',
  yardBins: 'yardbins yardwastebins yardwaste yard',
  trashDay: 'trashday serviceday pickupday collectionday routeday weekday day',
  nextVisit: `nextvisit nextvisitdate nextservice nextservicedate nextclean
    nextcleaning nextdate`,
  status: 'status customerstatus clientstatus accountstatus active',
  archived: 'archived donotservice inactive',
  tags: 'tags tag labels groups',
  notes: 'notes note memo comments customernotes',
  placementNote: 'binlocation binplacement wherethebinsstand address1notes',
  gateCode: 'gatecode accesscode',
  lat: 'latitude lat',
  lng: 'longitude lng lon long',
  balance:
    'openingbalance openbalance balance balancedue amountdue amountowed owes',
  paymentRef: `processorreference paymentcustomerref processorid
    stripecustomerid stripeid`,
  smsConsent:
    'agreedtotexts smsconsent textconsent smsoptin textoptin oktotext',
  billingAddress: 'billingaddress billingstreet1 billingstreet billaddress',
  billingUnit: 'billingstreet2',
  billingCity: 'billingcity',
  billingState: 'billingstate',
  billingPostcode: 'billingzipcode billingzip billingpostalcode',
  otherAddress: 'address2streetline1 address2street address3streetline1',
};

const KNOWN = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.split(/\s+/).map((key, rank) => [key, { field, rank }]),
  ),
);

/** A heading that only one product uses. */
const PRODUCTS = {
  Jobber: ['jid'],
  'Housecall Pro': ['address1streetline1'],
  QuickBooks: ['customerfullname', 'openbalance'],
  Square: ['emailsubscriptionstatus'],
  'Google Contacts': ['email1value'],
};

export const TEMPLATE_HEADINGS = `Name, Email, Phone, Street, Unit, City, State,
  ZIP, Plan, Own price, Trash bins, Recycling bins, Yard bins, Trash day,
  Next visit, Status, Tags, Notes, Bin location, Gate code, Latitude, Longitude,
  Opening balance, Processor reference, Agreed to texts`.split(/,\s+/);

export const isCustomerHeading = (key) => KNOWN.has(key);

/** A field, or null, for each column. */
export const guessMapping = (headings) =>
  headings.map((heading) => KNOWN.get(headingKey(heading))?.field ?? null);

export function guessProduct(headings) {
  const keys = headings.map(headingKey);
  const isIn = (product) => PRODUCTS[product].some((key) => keys.includes(key));

  return Object.keys(PRODUCTS).find(isIn) ?? null;
}

/**
 * Gives a function from a row's cells to `{field: [values]}`, with blanks left
 * out and the best column first. A column that a person chose is the best.
 */
export function fieldReader(headings, mapping) {
  const columns = headings
    .map((heading, index) => {
      const known = KNOWN.get(headingKey(heading));
      const field = mapping[index];

      return { index, field, rank: known?.field === field ? known?.rank : -1 };
    })
    .filter(({ field }) => field)
    .sort((one, other) => one.rank - other.rank);

  return (cells) => {
    const fields = {};

    for (const { field, index } of columns) {
      if (cells[index]) (fields[field] ??= []).push(cells[index]);
    }

    return fields;
  };
}
