import { ONE_BIN } from '@curbloop/domain/customers';

/** Everything that the form keeps on the device between its steps. */
export const BLANK_DRAFT = {
  signupId: null,
  source: null,
  link: null,
  reached: 0,

  street: '',
  unit: '',
  postcode: '',
  zoneId: null,
  position: null,

  bins: ONE_BIN,
  planId: null,
  firstDate: null,

  name: '',
  email: '',
  phone: '',
  language: null,
  smsConsent: false,
  placement: null,
  placementNote: '',
  code: '',
  referralCode: null,
  giftCode: null,

  agreedTerms: null,
  cardSetupId: null,
  outcome: null,
};

export const typedAddress = ({ street, unit, postcode, zoneId }) => ({
  street,
  unit,
  postcode,
  zoneId,
});

const placeOf = (home) => ({ address: home.address, zoneId: home.zone?.id });

/** What a price depends on. */
export const choicesOf = ({ planId, bins, firstDate }, home) => ({
  ...placeOf(home),
  planId,
  bins,
  firstDate,
});

/** What the waitlist takes. */
export const contactOf = (draft, home) => ({
  ...placeOf(home),
  signupId: draft.signupId,
  source: draft.source,
  position: draft.position,
  name: draft.name,
  email: draft.email,
  phone: draft.phone,
  language: draft.language,
  smsConsent: draft.smsConsent,
});

export const orderOf = (draft, home) => ({
  ...contactOf(draft, home),
  ...choicesOf(draft, home),
  placement: draft.placement,
  placementNote: draft.placementNote,
  referralCode: draft.referralCode,
  giftCode: draft.giftCode,
});
