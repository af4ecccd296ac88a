import spellChecker from '@zootools/email-spell-checker';

// The checker's own lists have names so short that it takes a work address for
// a slip: nike.com for live.com, and smith.law for smith.ca.
const KNOWN_NAMES = {
  domains: [
    'gmail.com',
    'yahoo.com',
    'yahoo.com.mx',
    'yahoo.co.uk',
    'yahoo.ca',
    'yahoo.es',
    'hotmail.com',
    'hotmail.co.uk',
    'outlook.com',
    'icloud.com',
    'comcast.net',
    'verizon.net',
    'bellsouth.net',
    'sbcglobal.net',
    'ymail.com',
    'email.com',
    'mail.com',
  ],
  secondLevelDomains: [],
  topLevelDomains: [],
};

const WHOLE_ADDRESS = /^[\w.+-]+@[\w-]+\.[\w.-]{2,}$/;

/** The address that was probably meant, where a big provider's is mistyped. */
export function likelyEmail(email) {
  if (!WHOLE_ADDRESS.test(email)) return null;

  return spellChecker.run({ email, ...KNOWN_NAMES })?.full ?? null;
}
