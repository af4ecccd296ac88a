export const LANGUAGES = ['en', 'es'];

/**
 * Marks English text for the translation catalogs. Whoever shows the text
 * passes it through `t()`, in the reader's language.
 */
export const msg = (text) => text;

/** The English text is its own key, so dots and colons are not separators. */
export const TRANSLATION_OPTIONS = {
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
};
