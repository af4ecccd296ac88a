import './pluralRules';

import {
  countFormatter,
  LANGUAGES,
  TRANSLATION_OPTIONS,
} from '@curbloop/domain/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { markLanguage } from './markLanguage';

/** Each is named in its own language, so that its speakers can find it. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export const i18n = createInstance();

i18n
  .use(countFormatter)
  .use(initReactI18next)
  .init({ ...TRANSLATION_OPTIONS, lng: 'en', resources: {} });

export const deviceLanguage = () =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

const addSpanish = ({ spanish }) =>
  i18n.addResourceBundle('es', 'translation', spanish);

/** Translates the domain's phrases, whichever language the app is shown in. */
export async function translatorFor(language) {
  if (language === 'es') addSpanish(await import('./spanish'));

  return i18n.getFixedT(language);
}

export async function showLanguage(language, { isSignedIn }) {
  if (language === 'es') {
    await Promise.all([
      import('./spanish').then(addSpanish),
      isSignedIn && import('./signedInSpanish').then(addSpanish),
    ]);
  }

  await i18n.changeLanguage(language);

  markLanguage(language);
}
