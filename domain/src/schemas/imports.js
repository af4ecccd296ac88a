import { z } from 'zod';

import { msg } from '../language.js';
import { date, flag, id, keyOf, optional, wholeNumber } from './fields.js';

export const CUSTOMER_FILE_LIMITS = {
  megabytes: 25,
  rows: 50_000,
  columns: 300,
};

/** What a column of a customer file can hold. */
export const IMPORT_FIELDS = {
  name: msg('Name'),
  firstName: msg('First name'),
  lastName: msg('Last name'),
  companyName: msg('Business name'),
  email: msg('Email'),
  phone: msg('Phone'),
  address: msg('Street or whole address'),
  unit: msg('Unit or second line'),
  city: msg('City'),
  state: msg('State'),
  postcode: msg('ZIP code'),
  plan: msg('Plan'),
  price: msg('Their own price'),
  trashBins: msg('Trash bins'),
  recyclingBins: msg('Recycling bins'),
  yardBins: msg('Yard bins'),
  trashDay: msg('Trash day'),
  nextVisit: msg('Next visit'),
  status: msg('Status'),
  archived: msg('Archived (yes or no)'),
  tags: msg('Tags'),
  notes: msg('Notes'),
  placementNote: msg('Where the bins stand'),
  gateCode: msg('Gate code'),
  lat: msg('Latitude'),
  lng: msg('Longitude'),
  balance: msg('Opening balance'),
  paymentRef: msg('Processor reference'),
  smsConsent: msg('Agreed to texts (yes or no)'),
  billingAddress: msg('Billing street or address'),
  billingUnit: msg('Billing second line'),
  billingCity: msg('Billing city'),
  billingState: msg('Billing state'),
  billingPostcode: msg('Billing ZIP code'),
  otherAddress: msg('Another address'),
};

const NEEDED = [
  [
    ['name', 'firstName', 'lastName', 'companyName'],
    msg("We found no column for the customer's name."),
  ],
  [
    ['address', 'billingAddress'],
    msg('We found no column for the street address.'),
  ],
];

/** What a list of columns' fields lacks, as a message, if anything. */
export const missingColumn = (fields) =>
  NEEDED.find(([any]) => !any.some((field) => fields.includes(field)))?.[1];

const NOT_A_MAPPING = msg('Choose what each column holds');

/** A field for each column, in order and joined by commas. Blank skips one. */
const mapping = z
  .string(NOT_A_MAPPING)
  .max(10_000, NOT_A_MAPPING)
  .transform((fields) => fields.split(',').map((field) => field || null))
  .pipe(z.array(keyOf(IMPORT_FIELDS, NOT_A_MAPPING).nullable()));

const count = (min, max) =>
  z.coerce.number(msg('Enter a whole number')).pipe(wholeNumber(min, max));

/** Sent beside the file, so every value arrives as text. */
export const customerImportInput = z.object({
  dryRun: flag.default(false),
  mapping: optional(mapping),
  planId: optional(id),
  trashBins: count(1, 20).default(1),
  trashDay: optional(count(0, 6)),
  goLiveDate: optional(date),
});

export const goLiveInput = z.object({ goLiveDate: date });

export const earlyVisitChanges = z.object({ isHeld: z.boolean() });
