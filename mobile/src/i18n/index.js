// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import ptBR from './pt-BR';

/** Each feature lists its own error codes; translateError looks them up in one table. */
function buildCatalogue(features) {
  const errors = Object.assign({}, ...Object.values(features).map((feature) => feature.errors));
  return { translation: { ...features, errors } };
}

const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: { 'pt-BR': buildCatalogue(ptBR), en: buildCatalogue(en) },
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** preference is "system", "pt-BR" or "en". */
export function applyLanguage(preference, deviceLanguageCode) {
  const systemLanguage = deviceLanguageCode === 'en' ? 'en' : 'pt-BR';
  i18n.changeLanguage(preference === 'system' ? systemLanguage : preference);
}

export default i18n;
