import { AsyncLocalStorage } from 'node:async_hooks';

import { createFormat } from '@curbloop/domain/format';
import { countFormatter, TRANSLATION_OPTIONS } from '@curbloop/domain/language';
import sharedSpanish from '@curbloop/domain/locales/es.json' with { type: 'json' };
import { createInstance } from 'i18next';

import spanish from '../locales/es.json' with { type: 'json' };

const i18n = createInstance();

i18n.use(countFormatter).init({
  ...TRANSLATION_OPTIONS,
  resources: { es: { translation: { ...sharedSpanish, ...spanish } } },
});

const callerLanguage = new AsyncLocalStorage();

export const withLanguage = (language, work) =>
  callerLanguage.run(language, work);

export const currentLanguage = () => callerLanguage.getStore() ?? 'en';

/** Text for whoever made the current request. */
export const t = (text, values) =>
  i18n.t(text, { ...values, lng: currentLanguage() });

/** Dates and amounts for the same person, on the company's clock. */
export const callerFormat = ({ company }) =>
  createFormat(currentLanguage(), company.timeZone);

/** A `t` for writing to someone else, in their language. */
export const translatorFor = (language) => i18n.getFixedT(language);
