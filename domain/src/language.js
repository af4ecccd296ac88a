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
  interpolation: { escapeValue: false, alwaysFormat: true },
};

/** An i18next plugin that writes `{{count}}` as "2,500", in either language. */
export const countFormatter = {
  type: 'formatter',
  format: (value, _format, _language, { interpolationkey }) =>
    interpolationkey === 'count' ? value?.toLocaleString('en-US') : value,
};
